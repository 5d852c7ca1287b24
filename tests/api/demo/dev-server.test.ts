import { afterAll, describe, expect, it } from 'vitest';
import { ApiClient, newHandBack } from '../../../dev/api-client';
import { startDevServer } from '../../../dev/server';
import { createTestDatabase } from '../../support/database';

const EXPO_GO = 'exp://127.0.0.1:8081/--/signed-in';

const database = await createTestDatabase();
const server = await startDevServer({
  databaseUrl: database.url,
  host: '127.0.0.1',
  port: 0,
  previewOrigin: 'http://localhost:8082',
  extraRedirects: [EXPO_GO],
});
const visitor = new ApiClient(server.url);

afterAll(async () => {
  await server.stop();
  await database.drop();
});

async function headersFor(origin) {
  return (await visitor.send('GET', '/health', undefined, { origin })).headers;
}

describe('the dev server', () => {
  it.each(['http://localhost:8082', 'http://127.0.0.1:8082'])(
    'lets the preview at %s read its answers',
    async (origin) => {
      const headers = await headersFor(origin);

      expect(headers.get('access-control-allow-origin')).toBe(origin);
    },
  );

  it('lets no other page read its answers', async () => {
    const headers = await headersFor('http://localhost:9000');

    expect(headers.get('access-control-allow-origin')).toBeNull();
  });

  it('shows the preview the headers that the app reads', async () => {
    const headers = await headersFor('http://localhost:8082');

    expect(headers.get('access-control-expose-headers')).toBe('dutylane-api,content-disposition');
  });

  it.each([
    'http://localhost:8082/signed-in.html',
    'http://127.0.0.1:8082/signed-in.html',
    EXPO_GO,
  ])('opens the sign-in page for %s', async (redirect) => {
    const query = new URLSearchParams({ ...newHandBack().fields, redirect_uri: redirect });

    const answer = await visitor.send('GET', `/auth/sign-in?${query}`);

    expect(answer.status).toBe(200);
  });
});
