import { MIN_PASSWORD_LENGTH } from '@dutylane/domain/accounts/account';
import { EMAIL_INPUT, type FormPage, PASSWORD_INPUT } from '../pages/form-page';
import type { HandBack } from './hand-back';

const NEW_PASSWORD = {
  type: 'password',
  autocomplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
};

function linkTo(page: string, handBack: HandBack): string {
  return `${page}?${new URLSearchParams({ ...handBack }).toString()}`;
}

export function signInForm(handBack: HandBack): FormPage {
  return {
    title: 'Sign in',
    form: {
      action: '/auth/sign-in',
      hidden: handBack,
      inputs: [EMAIL_INPUT, PASSWORD_INPUT],
      button: 'Sign in',
    },
    links: [
      { text: 'Create an account', href: linkTo('/auth/sign-up', handBack), prominent: true },
      { text: 'Forgot your password?', href: linkTo('/auth/reset', handBack) },
      { text: 'Leave a company or delete your account', href: '/account' },
    ],
  };
}

export function signUpForm(handBack: HandBack): FormPage {
  return {
    title: 'Create an account',
    form: {
      action: '/auth/sign-up',
      hidden: handBack,
      inputs: [
        {
          name: 'name',
          label: 'Your name',
          type: 'text',
          autocomplete: 'name',
          autocapitalize: 'words',
        },
        EMAIL_INPUT,
        { ...NEW_PASSWORD, name: 'password', label: 'Password' },
      ],
      button: 'Create account',
    },
    links: [{ text: 'I already have an account', href: linkTo('/auth/sign-in', handBack) }],
  };
}

export function resetForm(handBack: HandBack): FormPage {
  return {
    title: 'Reset your password',
    paragraphs: [
      'Ask your admin for a reset code. An admin gets one from whoever runs this server.',
    ],
    form: {
      action: '/auth/reset',
      hidden: handBack,
      inputs: [
        EMAIL_INPUT,
        {
          name: 'code',
          label: 'Reset code',
          type: 'text',
          autocomplete: 'one-time-code',
          autocapitalize: 'characters',
        },
        { ...NEW_PASSWORD, name: 'newPassword', label: 'New password' },
      ],
      button: 'Save and sign in',
    },
    links: [{ text: 'Back to sign-in', href: linkTo('/auth/sign-in', handBack) }],
  };
}

export const BAD_LINK_PAGE: FormPage = {
  title: 'This link does not work',
  paragraphs: ['Open the Dutylane app and tap Sign in.'],
};
