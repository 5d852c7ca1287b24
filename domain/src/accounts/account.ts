import * as yup from 'yup';
import * as field from '../api/fields';
import type { Company } from '../team/company';
import type { Member } from '../team/member';
import { typedCode } from './typed-code';

export const APP_ID = 'com.dutylane.app';
export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

/** A login. Its place in a company is a separate record, the member. */
export interface Account {
  id: string;
  name: string;
  email: string;
}

/** The member and the company are null until the account creates or joins a company. */
export interface Identity {
  account: Account;
  member: Member | null;
  company: Company | null;
}

export interface ResetCode {
  code: string;
  email: string;
  expiresAt: string;
}

const email = field
  .text('Email', 254)
  .transform((typed: unknown) => (typeof typed === 'string' ? typed.toLowerCase() : typed))
  .email('Enter a valid email address.')
  .required();
const password = field.exactText('Password', MAX_PASSWORD_LENGTH).required();
const newPassword = password.min(MIN_PASSWORD_LENGTH);

export const credentialsSchema = yup.object({ email, password });
export type Credentials = yup.InferType<typeof credentialsSchema>;

export const newAccountSchema = yup.object({
  name: field.text('Name', 100).required(),
  email,
  password: newPassword,
});
export type NewAccount = yup.InferType<typeof newAccountSchema>;

export const codeExchangeSchema = yup.object({
  code: field.text('Code', 128).required(),
  codeVerifier: field.text('Code verifier', 128).min(43).required(),
});
export type CodeExchange = yup.InferType<typeof codeExchangeSchema>;

export const passwordChangeSchema = yup.object({
  password: password.label('Current password'),
  newPassword: newPassword.label('New password'),
});
export type PasswordChange = yup.InferType<typeof passwordChangeSchema>;

export const passwordResetSchema = yup.object({
  email,
  code: typedCode('Reset code').required(),
  newPassword: newPassword.label('New password'),
});
export type PasswordReset = yup.InferType<typeof passwordResetSchema>;

export const accountDeletionSchema = yup.object({ password });
export type AccountDeletion = yup.InferType<typeof accountDeletionSchema>;
