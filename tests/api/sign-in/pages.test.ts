import { expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { BROWSER, openPage, postForm, WRONG_PASSWORD } from './forms';

const server = await serverForThisFile();

const MARKUP = `'"><b>bold</b>`;
const ESCAPED = '&#x27;&quot;&gt;&lt;b&gt;bold&lt;/b&gt;';
const WRONG_LOGIN = { email: 'sam@example.com', password: WRONG_PASSWORD };

it.each(['/auth/sign-in', '/auth/sign-up', '/auth/reset'])(
  '%s carries the state along as text',
  async (path) => {
    const page = await openPage(server, path, { state: MARKUP });

    expect(page.status).toBe(200);
    expect(page.body).toContain(ESCAPED);
    expect(page.body).not.toContain('<b>');
  },
);

it('shows what was typed as text', async () => {
  const page = await postForm(server, '/auth/sign-up', { name: MARKUP, email: MARKUP }, BROWSER);

  expect(page.body).toContain(ESCAPED);
  expect(page.body).not.toContain('<b>');
});

it('shows a refusal beside its input', async () => {
  const page = await postForm(server, '/auth/sign-in', WRONG_LOGIN, BROWSER);

  expect(page.status).toBe(422);
  expect(page.body).toContain("id='password-note' class='error'");
});

it('keeps the email after a refusal, but not the password', async () => {
  const page = await postForm(server, '/auth/sign-in', WRONG_LOGIN, BROWSER);

  expect(page.body).toContain(WRONG_LOGIN.email);
  expect(page.body).not.toContain(WRONG_LOGIN.password);
});

it('shows no form for a link that would return to another app', async () => {
  const page = await openPage(server, '/auth/sign-in', {
    redirect_uri: 'com.example.app://signed-in',
  });

  expect(page.status).toBe(422);
  expect(page.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(page.body).not.toContain('<form');
});
