import type { Locator, Page } from 'playwright-core';
import type { Login } from '../api-client';
import type { Preview } from './open-preview';

export const USUAL_PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };

const TAPPABLE_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

/** One person's phone in the preview. It acts on what is on screen, by the names that people see. */
export class PreviewPhone {
  private constructor(readonly page: Page) {}

  static async open(preview: Preview, viewport = USUAL_PHONE): Promise<PreviewPhone> {
    const context = await preview.browser.newContext({
      viewport,
      deviceScaleFactor: 2,
      timezoneId: 'America/Chicago',
    });
    // It runs on from there, since animations end by the clock.
    if (preview.now) await context.clock.setSystemTime(preview.now);
    const page = await context.newPage();
    page.on('dialog', (dialog) => void dialog.accept());
    await page.goto(preview.url);
    return new PreviewPhone(page);
  }

  /** Taps Sign in, and gives the server's page that opens. */
  async openSignInPage(): Promise<Page> {
    const [signInPage] = await Promise.all([this.page.waitForEvent('popup'), this.tap('Sign in')]);
    return signInPage;
  }

  async signIn({ email, password }: Login): Promise<void> {
    const signInPage = await this.openSignInPage();
    await signInPage.getByLabel('Email').fill(email);
    await signInPage.getByLabel('Password').fill(password);
    await signInPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
    await this.page.getByRole('tablist').waitFor();
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      const byRole = TAPPABLE_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }));
      await byRole
        .reduce((any, one) => any.or(one))
        .first()
        .click();
    }
  }

  async type(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}
