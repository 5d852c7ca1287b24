import { localDate } from '@dutylane/domain/calendar/zone';
import { ApiClient, newHandBack, signIn } from '../api-client';
import type { Demo } from './demo';
import { DEMO_LOGINS } from './logins';
import { COMPANY } from './people-data';
import { seedIssues, seedRunningCosts, seedVehicles } from './seed-fleet';
import { offerSaturdayShift, seedShifts } from './seed-schedule';
import { seedTeam } from './seed-team';
import { seedHoliday, seedTimeOff } from './seed-time-off';

/** Null when the form is refused, which means that an earlier run took the email. */
async function signUpAdmin(serverUrl: string): Promise<ApiClient | null> {
  const form = new URLSearchParams({ ...DEMO_LOGINS.admin, ...newHandBack().fields });
  const { status } = await new ApiClient(serverUrl).send('POST', '/auth/sign-up', form);
  return status === 422 ? null : signIn(serverUrl, DEMO_LOGINS.admin);
}

/**
 * Builds the demo company through the API, unless it is already there.
 * Its dates are counted from `now`, which must agree with the server's clock.
 */
export async function seedDemo(serverUrl: string, now = new Date()): Promise<void> {
  const admin = await signUpAdmin(serverUrl);
  if (!admin) return;

  await admin.post('/company', COMPANY);
  const today = localDate(now, COMPANY.timezone);
  const vehicles = await seedVehicles(admin, today);
  const demo: Demo = { admin, vehicles, now, today, ...(await seedTeam(admin, vehicles)) };

  await seedHoliday(demo);
  await seedShifts(demo);
  // These follow the shifts, so that time off leaves days short and a fault strands a driver.
  await seedTimeOff(demo);
  await seedIssues(demo);
  await offerSaturdayShift(demo);
  await seedRunningCosts(demo);
}
