import type { Device, SignInBrowser, Unsubscribe } from '@dutylane/app/src/device/device';
import { files, photos } from './browser-files';
import { BrowserMomentPicker } from './BrowserMomentPicker';

function listen(events: string[], listener: () => void): Unsubscribe {
  const subscription = new AbortController();
  for (const event of events)
    window.addEventListener(event, listener, { signal: subscription.signal });
  return () => subscription.abort();
}

/** The sign-in page cuts its tie to this window, so coming back to the window counts as closing it. */
const signInBrowser: SignInBrowser = {
  redirectUri: `${location.origin}/signed-in.html`,
  open: (url) =>
    new Promise((resolve) => {
      const channel = new BroadcastChannel('sign-in');
      const finish = (redirect: string | null): void => {
        channel.close();
        resolve(redirect);
      };
      channel.onmessage = ({ data }: MessageEvent<string>) => finish(data);
      window.open(url, '_blank', 'popup,width=420,height=780');
      window.addEventListener('pointerdown', () => finish(null), { once: true });
    }),
};

const neverFires = (): Unsubscribe => () => undefined;

export const browserDevice: Device = {
  secrets: {
    get: (key) => Promise.resolve(localStorage.getItem(`secret:${key}`)),
    set: (key, value) => Promise.resolve(localStorage.setItem(`secret:${key}`, value)),
    remove: (key) => Promise.resolve(localStorage.removeItem(`secret:${key}`)),
  },
  signInBrowser,
  photos,
  files,
  notifications: { token: () => Promise.resolve(null), onTap: neverFires, onArrival: neverFires },
  MomentPicker: BrowserMomentPicker,
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  onNetworkChange: (listener) => listen(['online', 'offline'], () => listener(navigator.onLine)),
  onForeground: (listener) => listen(['focus'], listener),
  openUrl: (url) => Promise.resolve(location.assign(url)),
  shareText: (text) => Promise.resolve(void window.prompt('Copy this to share it:', text)),
  randomId: () => crypto.randomUUID(),
  async sha256Base64(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return btoa(String.fromCharCode(...new Uint8Array(digest)));
  },
};
