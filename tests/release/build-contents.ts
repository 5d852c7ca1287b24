import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_LOGINS } from '../../dev/demo/logins';

export function filesIn(folder, ending) {
  return readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));
}

/** The files that a bundle was made from, as its source map names them. */
export function sourcesOf(bundle) {
  return JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
}

export function testLoginsIn(bundle) {
  const bytes = readFileSync(bundle);
  return Object.values(DEMO_LOGINS)
    .flatMap(({ email, password }) => [email, password])
    .filter((text) => bytes.includes(text));
}
