import { createHash, randomUUID } from 'node:crypto';
import { APP_ID } from '@dutylane/domain/accounts/account';
import type { Photos, Secrets, SignInBrowser, Unsubscribe } from '../../app/src/device/device';
import type { StoresDevice } from '../../app/src/stores/create-stores';
import { ApiClient, type Login } from '../api-client';

/** What the stores need of a phone, in memory. */
export class MemoryDevice implements StoresDevice {
  /** What the person types on the sign-in page. */
  login: Login | undefined;
  readonly photoFiles = new Map<string, Buffer>();
  readonly secretValues = new Map<string, string>();
  private readonly networkListeners = new Set<(connected: boolean) => void>();

  readonly secrets: Secrets = {
    get: (key) => Promise.resolve(this.secretValues.get(key) ?? null),
    set: (key, value) => {
      this.secretValues.set(key, value);
      return Promise.resolve();
    },
    remove: (key) => {
      this.secretValues.delete(key);
      return Promise.resolve();
    },
  };

  readonly photos: Pick<Photos, 'formPart' | 'remove' | 'namesKeptFor'> = {
    formPart: (name) => {
      const file = this.photoFiles.get(name);
      return Promise.resolve(
        file ? new Blob([new Uint8Array(file)], { type: 'image/jpeg' }) : null,
      );
    },
    remove: (name) => this.photoFiles.delete(name),
    namesKeptFor: (accountId) =>
      [...this.photoFiles.keys()].filter((name) => name.startsWith(`${accountId}/`)),
  };

  readonly signInBrowser: SignInBrowser = {
    redirectUri: `${APP_ID}://signed-in`,
    open: async (url) => {
      const { origin, pathname, searchParams } = new URL(url);
      const form = new URLSearchParams({ ...Object.fromEntries(searchParams), ...this.login });
      return (await new ApiClient(origin).send('POST', pathname, form)).headers.get('location');
    },
  };

  /** Keeps a photo as the picker would, and gives its name. */
  keepPhoto(accountId: string, jpeg: Buffer): string {
    const name = `${accountId}/${randomUUID()}.jpg`;
    this.photoFiles.set(name, jpeg);
    return name;
  }

  reportNetwork(connected: boolean): void {
    for (const listener of this.networkListeners) listener(connected);
  }

  onNetworkChange(listener: (connected: boolean) => void): Unsubscribe {
    this.networkListeners.add(listener);
    return () => this.networkListeners.delete(listener);
  }

  /** This phone never goes to the background. */
  onForeground(): Unsubscribe {
    return () => undefined;
  }

  randomId(): string {
    return randomUUID();
  }

  sha256Base64(text: string): Promise<string> {
    return Promise.resolve(createHash('sha256').update(text).digest('base64'));
  }
}
