import type { Response } from 'express';
import Handlebars from 'handlebars';
import type { Refusal } from '../http/refusal';
import template from './page.hbs?raw';

interface Input {
  name: string;
  label: string;
  type: string;
  autocomplete: string;
  autocapitalize?: 'words' | 'characters';
  hint?: string;
}

/** One of the server's own pages: some text, perhaps a form, and links. */
export interface FormPage {
  title: string;
  paragraphs?: string[];
  form?: { action: string; hidden?: object; inputs: Input[]; button: string; dangerous?: boolean };
  links?: { text: string; href: string; prominent?: boolean }[];
}

export const EMAIL_INPUT: Input = {
  name: 'email',
  label: 'Email',
  type: 'email',
  autocomplete: 'username',
};
export const PASSWORD_INPUT: Input = {
  name: 'password',
  label: 'Password',
  type: 'password',
  autocomplete: 'current-password',
};

/** Handlebars escapes every value that it fills in. */
const render = Handlebars.compile(template);

/** After a refusal an input keeps what was typed, unless it is a password, and shows its error. */
function filledIn(input: Input, typed: unknown, refusal?: Refusal): Record<string, unknown> {
  const value = input.type !== 'password' && typeof typed === 'string' ? typed : '';
  const error = refusal?.violations.find(({ field }) => field === input.name)?.message;
  return { autocapitalize: 'none', ...input, value, error, invalid: error !== undefined };
}

export function sendPage(response: Response, page: FormPage, refusal?: Refusal): void {
  const typed = (response.req.body ?? {}) as Record<string, unknown>;
  const inputs = (page.form?.inputs ?? []).map((input) =>
    filledIn(input, typed[input.name], refusal),
  );
  const error = inputs.some((input) => input.error) ? undefined : refusal?.message;
  response
    .status(refusal?.status ?? 200)
    .type('html')
    .send(`<!doctype html>${render({ ...page, inputs, error })}`);
}

/** From here on, a browser sees any error on this page. Other clients get the API's usual error. */
export function showErrorsOn(response: Response, page: FormPage): void {
  if (response.req.accepts('json', 'html') === 'html') response.locals.errorPage = page;
}

export function errorPageOf(response: Response): FormPage | undefined {
  return response.locals.errorPage as FormPage | undefined;
}
