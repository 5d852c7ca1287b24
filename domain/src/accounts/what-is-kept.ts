/** What people are told before they leave or delete. The app and the server's pages say the same. */

export const LEAVING_NOTICE =
  'Your future shifts and pending requests are cancelled. The company keeps its employment records: ' +
  'your name, past shifts, time off and vehicle reports. Your account can then join another company.';

export const ACCOUNT_DELETION_NOTICE =
  'Your email, password, phone number, alerts and sign-ins are deleted for good, and your future shifts ' +
  'and pending requests are cancelled. Your company keeps its employment records: your name, past ' +
  'shifts, time off and vehicle reports.';

export const COMPANY_DELETION_NOTICE =
  'Every member, shift, time-off request, vehicle, issue, photo and expense is deleted for good, for ' +
  'everyone. Export what you need first. People keep their accounts.';
