import {
  ACCOUNT_DELETION_NOTICE,
  COMPANY_DELETION_NOTICE,
  LEAVING_NOTICE,
} from '@dutylane/domain/accounts/what-is-kept';
import { EMAIL_INPUT, type FormPage, PASSWORD_INPUT } from '../pages/form-page';

const CREDENTIALS = [EMAIL_INPUT, PASSWORD_INPUT];
const BACK = [{ text: 'Back', href: '/account' }];

export const ACCOUNT_PAGE: FormPage = {
  title: 'Your account',
  paragraphs: [
    'You can leave your company or delete your account here, even if you have been deactivated.',
    'The last admin of a company first makes someone else an admin in the app, or deletes the company.',
  ],
  links: [
    { text: 'Leave your company', href: '/account/leave', prominent: true },
    { text: 'Delete your account', href: '/account/delete', prominent: true },
    { text: 'Delete your company', href: '/account/delete-company', prominent: true },
  ],
};

export const LEAVE_FORM: FormPage = {
  title: 'Leave your company',
  paragraphs: [LEAVING_NOTICE],
  form: { action: '/account/leave', inputs: CREDENTIALS, button: 'Leave company', dangerous: true },
  links: BACK,
};

export const DELETE_ACCOUNT_FORM: FormPage = {
  title: 'Delete your account',
  paragraphs: [ACCOUNT_DELETION_NOTICE],
  form: {
    action: '/account/delete',
    inputs: CREDENTIALS,
    button: 'Delete account',
    dangerous: true,
  },
  links: BACK,
};

export const DELETE_COMPANY_FORM: FormPage = {
  title: 'Delete your company',
  paragraphs: [COMPANY_DELETION_NOTICE],
  form: {
    action: '/account/delete-company',
    inputs: [
      ...CREDENTIALS,
      { name: 'companyName', label: 'Type the company’s name', type: 'text', autocomplete: 'off' },
    ],
    button: 'Delete company',
    dangerous: true,
  },
  links: BACK,
};
