import type { Identity } from '@dutylane/domain/accounts/account';
import type { Problem } from '@dutylane/domain/api/problem';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { identity } from '../services/accounts';
import { localProblem } from '../services/http';
import { type SignInDevice, signInThroughBrowser } from '../services/sign-in';
import {
  type AccountParts,
  type AccountStores,
  type Credential,
  openAccountStores,
  wipeAllCaches,
} from './account-stores';
import { SignOuts } from './sign-outs';
import { parseStored } from './storage';

/** The token is stored with its account's id, so an outbox can only ever replay as its author. */
const CREDENTIAL_KEY = 'credential';

const NOT_KEPT = localProblem('not_kept', 'This phone could not keep your sign-in. Try again.');

export interface SessionParts extends AccountParts {
  serverUrl: string;
  device: AccountParts['device'] & SignInDevice & Pick<Device, 'secrets'>;
  /** Hears why the server ended the session. */
  onShutOut: (problem: Problem) => void;
}

interface SessionState {
  /** Undefined until the secure store has been read, and null when nobody is signed in. */
  account: AccountStores | null | undefined;
}

export class Session {
  readonly store = createStore<SessionState>(() => ({ account: undefined }));
  private readonly signOuts: SignOuts;

  constructor(private readonly parts: SessionParts) {
    this.signOuts = new SignOuts(parts.device.secrets, parts.send);
  }

  get account(): AccountStores | null | undefined {
    return this.store.getState().account;
  }

  /** Opens the stored session, without waiting for the network. */
  async restore(): Promise<void> {
    const credential = await this.storedCredential();
    if (!credential) await wipeAllCaches(this.parts.storage);
    this.switchTo(credential && (await this.open(credential)));
  }

  /** Gives the problem if signing in failed. Closing the page is no failure. */
  async signIn(): Promise<Problem | null> {
    const { serverUrl, device, send } = this.parts;
    const started = await signInThroughBrowser(serverUrl, device, send);
    if (!started?.ok) return started?.problem ?? null;

    const { token } = started.data;
    const me = await send<Identity>({ method: 'GET', path: identity.path }, token);
    if (!me.ok) {
      await this.signOuts.add(token);
      return me.problem;
    }

    const credential = { accountId: me.data.account.id, token };
    try {
      await device.secrets.set(CREDENTIAL_KEY, JSON.stringify(credential));
    } catch {
      await this.signOuts.tellServer(token);
      return NOT_KEPT;
    }
    await wipeAllCaches(this.parts.storage);
    const account = await this.open(credential);
    account.cache.record(identity.path, me);
    this.switchTo(account);
    void this.catchUp();
    return null;
  }

  /** Wipes the cache. Unsent entries stay, for when their author signs in again. */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) return;
    this.switchTo(null);
    // This comes first: once it is stored, the sign-out holds even if the app is closed.
    await this.signOuts.add(account.token);
    await Promise.allSettled([
      this.parts.device.secrets.remove(CREDENTIAL_KEY),
      account.cache.wipe(),
    ]);
    await this.signOuts.tellServer(account.token);
  }

  /** Does all that waited for a connection. */
  async catchUp(): Promise<void> {
    const { account } = this;
    await Promise.all([
      this.signOuts.finish(),
      account?.cache.refreshAll(),
      account?.outbox.resume(),
    ]);
  }

  stop(): void {
    this.account?.outbox.courier.stop();
    this.account?.cache.stop();
  }

  private switchTo(account: AccountStores | null): void {
    this.stop();
    this.store.setState({ account });
  }

  private async storedCredential(): Promise<Credential | null> {
    // Android can lose the key to its secure store. Signing in again is the only way on.
    const text = await this.parts.device.secrets.get(CREDENTIAL_KEY).catch(() => null);
    const { accountId, token } = (parseStored(text) ?? {}) as Partial<Credential>;
    if (!accountId || !token || (await this.signOuts.has(token))) return null;
    return { accountId, token };
  }

  private open(credential: Credential): Promise<AccountStores> {
    return openAccountStores(credential, this.parts, ({ problem }) => {
      // A late answer to an earlier session must not end the current one.
      if (this.account?.token !== credential.token) return;
      this.parts.onShutOut(problem);
      void this.signOut();
    });
  }
}
