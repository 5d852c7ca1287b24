/** Photographs the demo company's screens at two sizes, and makes the README's pictures. */
import { readFile } from 'node:fs/promises';
import { openPreview, type Preview } from '../browser/open-preview';
import { PreviewPhone, SMALL_PHONE, USUAL_PHONE } from '../browser/preview-phone';
import { DEMO_LOGINS } from '../demo/logins';
import { seedDemo } from '../demo/seed-demo';
import { README_ROWS, TOURS } from './tours';

/** Long enough for a screen's answers to arrive and its animation to end. */
const SETTLE_MS = 700;

type Viewport = typeof USUAL_PHONE;

function pathOf(name: string, { width }: Viewport): string {
  return `dev/screenshots/dist/${width}/${name}.png`;
}

async function photograph(phone: PreviewPhone, path: string): Promise<void> {
  await phone.page.waitForTimeout(SETTLE_MS);
  await phone.page.screenshot({ path });
}

async function tourAs(
  role: keyof typeof TOURS,
  preview: Preview,
  viewport: Viewport,
): Promise<void> {
  const phone = await PreviewPhone.open(preview, viewport);
  await photograph(phone, pathOf('sign-in', viewport));
  await phone.signIn(DEMO_LOGINS[role]);
  for (const [name, taps] of Object.entries(TOURS[role])) {
    await phone.page.reload();
    await phone.tap(...taps);
    await photograph(phone, pathOf(name, viewport));
  }
}

async function joinIntoRow(names: string[], preview: Preview, path: string): Promise<void> {
  const pictures = await Promise.all(
    names.map((name) => readFile(pathOf(name, USUAL_PHONE), 'base64')),
  );
  const page = await preview.browser.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #e5e7eb; }
      img { width: ${USUAL_PHONE.width}px; border-radius: 20px; }
    </style>
    <main>${pictures.map((picture) => `<img src="data:image/png;base64,${picture}">`).join('')}</main>`);
  await page.locator('main').screenshot({ path });
}

const preview = await openPreview();
try {
  await seedDemo(preview.server.url);
  await preview.server.runJobs();
  for (const viewport of [USUAL_PHONE, SMALL_PHONE]) {
    for (const role of ['admin', 'fleet', 'driver'] as const) await tourAs(role, preview, viewport);
  }
  for (const [row, names] of Object.entries(README_ROWS)) {
    await joinIntoRow(names, preview, `docs/screenshots/${row}.png`);
  }
  console.log('The screens are in dev/screenshots/dist. The README’s are in docs/screenshots.');
} finally {
  await preview.close();
}
