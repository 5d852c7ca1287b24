import { relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { buildForThisFile } from '../support/server-build';
import { filesIn, sourcesOf, testLoginsIn } from './build-contents';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const folder = await buildForThisFile();
const bundles = () => filesIn(folder, '.js');

describe('the server’s build', () => {
  it('is made from the server’s and the domain’s source alone', () => {
    const sources = bundles().flatMap(sourcesOf);

    const workspaces = sources.map((path) => relative(ROOT, resolve(folder, path)).split('/')[0]);

    expect(new Set(workspaces)).toEqual(new Set(['server', 'domain']));
  });

  it('holds no test or fixture', () => {
    const sources = bundles().flatMap(sourcesOf);

    expect(sources.filter((path) => /\.(test|fixtures)\.ts$/.test(path))).toEqual([]);
  });

  it('holds no test login', () => {
    expect(bundles().flatMap(testLoginsIn)).toEqual([]);
  });
});
