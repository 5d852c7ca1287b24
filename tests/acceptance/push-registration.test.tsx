import { API_MARK_HEADER } from '@dutylane/domain/api/headers';
import { newAdmin } from '../support/people';
import { phone, returnToApp, see, serverForThisFile, signIn, tap } from './support';

const server = serverForThisFile();
const REGISTERED = /^Alerts reach this phone/;
const NOT_REGISTERED = /^This phone .* push/;

/** The test server has no relay, and Profile would then say nothing of the phone's own part. */
function answerAsWithRelay({ registrationStatus }) {
  const carry = globalThis.fetch;
  globalThis.fetch = async (request, options) => {
    if (!request.url?.endsWith('/me/push')) return carry(request, options);
    const status = request.method === 'PUT' ? registrationStatus : 200;
    const body = status === 200 ? { delivers: true } : { code: 'unavailable', violations: [] };
    return Response.json(body, { status, headers: { [API_MARK_HEADER]: '1' } });
  };
}

async function openProfile() {
  const { login } = await newAdmin(server);
  phone.openApp(server.url);
  await signIn(login);
  await tap('Profile');
}

it('registers on the return from Settings, where notifications were allowed', async () => {
  answerAsWithRelay({ registrationStatus: 200 });
  const denial = jest.spyOn(phone.device.notifications, 'token').mockResolvedValue(null);
  await openProfile();
  await see(NOT_REGISTERED);

  denial.mockRestore();
  await returnToApp();

  await see(REGISTERED);
});

it('does not prompt again on a return to the app', async () => {
  const token = jest.spyOn(phone.device.notifications, 'token').mockResolvedValue(null);
  await openProfile();

  await returnToApp();

  expect(token.mock.calls).toEqual([[{ mayAsk: true }], [{ mayAsk: false }]]);
});

it('does not promise push when the registration failed', async () => {
  answerAsWithRelay({ registrationStatus: 503 });

  await openProfile();

  await see(NOT_REGISTERED);
});
