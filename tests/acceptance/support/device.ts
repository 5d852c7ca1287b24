import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_ID } from '@dutylane/domain/accounts/account';
import { MomentPicker } from '../../../app/src/device/MomentPicker';

const PICTURE = readFileSync(join(__dirname, '../../../app/assets/icon.png'));

function listeners() {
  const all = new Set();
  return {
    add(listener) {
      all.add(listener);
      return () => all.delete(listener);
    },
    tell: (news) => all.forEach((listener) => listener(news)),
  };
}

/** Submits the server's form with what is `typed`. With nothing typed, the person closes the page. */
function signInBrowser() {
  const browser = {
    redirectUri: `${APP_ID}://signed-in`,
    form: '/auth/sign-in',
    typed: null,
    async open(pageUrl) {
      if (!browser.typed) return null;
      const { origin, searchParams } = new URL(pageUrl);
      const body = new URLSearchParams({ ...Object.fromEntries(searchParams), ...browser.typed });
      const answer = await fetch(origin + browser.form, {
        method: 'POST',
        body,
        redirect: 'manual',
      });
      return answer.headers.get('location');
    },
  };
  return browser;
}

/** Each pick gives one photo, unless access is `denied`. */
function photos() {
  const kept = new Set();
  const album = {
    kept,
    denied: false,
    async pick(_source, _limit, accountId) {
      if (album.denied) return 'denied';
      const name = `${accountId}/${randomUUID()}.png`;
      kept.add(name);
      return [name];
    },
    uriOf: (name) => `file:///photos/${name}`,
    // The name trails the picture, because the server takes equal bytes for a retried upload.
    formPart: async (name) =>
      kept.has(name) ? new Blob([PICTURE, name], { type: 'image/png' }) : null,
    remove: (name) => kept.delete(name),
    namesKeptFor: (accountId) => [...kept].filter((name) => name.startsWith(accountId)),
  };
  return album;
}

/** The picker gives the text in `toPick`. */
function files() {
  const folder = {
    toPick: '',
    shared: [],
    async pickCsv() {
      const file = new Blob([folder.toPick]);
      return { name: 'picked.csv', size: file.size, read: () => file.arrayBuffer() };
    },
    shareCsv: async (name, text) => folder.shared.push({ name, text }),
    forgetShared() {
      folder.shared = [];
    },
  };
  return folder;
}

/** `launchedBy` is the target of a notification that was tapped while the app was closed. */
function notifications() {
  const arrivals = listeners();
  const tray = {
    launchedBy: null,
    arrive: arrivals.tell,
    token: async () => ({ platform: 'ios', token: randomUUID() }),
    onArrival: arrivals.add,
    onTap(listener) {
      if (tray.launchedBy) listener(tray.launchedBy);
      tray.launchedBy = null;
      return () => undefined;
    },
  };
  return tray;
}

/** A `Device` that tests script and read back. Its date and time picker is the app's own. */
export function testDevice() {
  const secrets = new Map();
  const networkChanges = listeners();
  const foregrounds = listeners();
  const device = {
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => secrets.set(key, value),
      remove: async (key) => secrets.delete(key),
    },
    signInBrowser: signInBrowser(),
    photos: photos(),
    files: files(),
    notifications: notifications(),
    MomentPicker,

    dialog: null,
    confirm: (question) =>
      new Promise((resolve) => {
        function answer(yes) {
          device.dialog = null;
          resolve(yes);
        }
        device.dialog = { ...question, answer };
      }),

    onNetworkChange: networkChanges.add,
    setConnected: networkChanges.tell,
    onForeground: foregrounds.add,
    comeToFront: foregrounds.tell,

    openedUrls: [],
    openUrl: async (url) => device.openedUrls.push(url),
    sharedTexts: [],
    shareText: async (text) => device.sharedTexts.push(text),

    randomId: () => randomUUID(),
    sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
  };
  return device;
}
