import type { Identity } from '@dutylane/domain/accounts/account';
import type { Problem } from '@dutylane/domain/api/problem';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { identity } from '../services/accounts';
import { type SignInDevice, signInThroughBrowser } from '../services/sign-in';
import {
  type AccountParts,
  type AccountStores,
  type Credential,
  openAccountStores,
} from './account-stores';
import { SignOuts } from './sign-outs';

/** The token is stored with its account's id, so an outbox can only ever replay as its author. */
const CREDENTIAL_KEY = 'credential';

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
    // Android can lose the key to its secure store. Signing in again is the only way on.
    const stored = await this.parts.device.secrets.get(CREDENTIAL_KEY).catch(() => null);
    this.store.setState({
      account: stored ? await this.open(JSON.parse(stored) as Credential) : null,
    });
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
    await device.secrets.set(CREDENTIAL_KEY, JSON.stringify(credential));
    const account = await this.open(credential);
    account.cache.record(identity.path, me);
    this.store.setState({ account });
    void this.catchUp();
    return null;
  }

  /** Wipes the cache. Unsent entries stay, for when their author signs in again. */
  async signOut(): Promise<void> {
    const { account } = this;
    if (!account) return;
    this.stop();
    this.store.setState({ account: null });
    await this.parts.device.secrets.remove(CREDENTIAL_KEY);
    await Promise.all([account.cache.wipe(), this.signOuts.add(account.token)]);
    await this.signOuts.finish();
  }

  /** Does all that waited for a connection. */
  async catchUp(): Promise<void> {
    const { account } = this;
    await Promise.all([
      this.signOuts.finish(),
      account?.outbox.courier.deliver(),
      account?.cache.refreshAll(),
    ]);
  }

  stop(): void {
    this.account?.outbox.courier.stop();
    this.account?.cache.stop();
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
