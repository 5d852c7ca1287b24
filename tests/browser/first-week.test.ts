import { afterAll, beforeAll, expect, it } from 'vitest';
import { openPreview } from '../../dev/browser/open-preview';
import { PreviewPhone } from '../../dev/browser/preview-phone';
import { TEST_NOW } from '../support/clock';

const EXPORT_TIMEOUT_MS = 900_000;
const JOURNEY_TIMEOUT_MS = 180_000;

let preview;
beforeAll(async () => {
  preview = await openPreview(new Date(TEST_NOW));
}, EXPORT_TIMEOUT_MS);
afterAll(() => preview?.close());

async function createAccount(phone) {
  const page = await phone.openSignInPage();
  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByLabel('Your name').fill('Nora Quinn');
  await page.getByLabel('Email').fill('nora@example.com');
  await page.getByLabel('Password').fill('gravel lantern orchard');
  await page.getByRole('button', { name: 'Create account' }).click({ noWaitAfter: true });
}

async function createCompany(phone) {
  await phone.tap(/Create company/);
  await phone.type('Company name', 'Quinn Freight');
  await phone.tap('Create company');
}

async function addDriver(phone, name) {
  await phone.tap('Team', 'Add member');
  await phone.type('Name', name);
  await phone.tap('Save member');
}

async function addWeekdayRule(phone, driver) {
  await phone.tap('Schedule', 'Recurring rules', 'Add the first rule');
  await phone.tap('Drivers', new RegExp(driver), 'Done (1)', 'Save rule');
}

it(
  'takes a new user through the sign-in page to a generated week',
  { timeout: JOURNEY_TIMEOUT_MS },
  async () => {
    const phone = await PreviewPhone.open(preview);
    await createAccount(phone);
    await createCompany(phone);
    await addDriver(phone, 'Ana Ruiz');
    await addWeekdayRule(phone, 'Ana Ruiz');

    await phone.tap('Generate', 'See the schedule', 'Next week');

    await phone.text('Mon, Jun 7').waitFor();
    await expect.poll(() => phone.text('Ana Ruiz').count(), { timeout: 30_000 }).toBe(5);
  },
);
