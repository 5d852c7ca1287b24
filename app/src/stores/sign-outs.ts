import { Turns } from '@dutylane/domain/async/turns';
import type { Secrets } from '../device/device';
import type { Send } from '../services/http';
import { parseStored } from './storage';

const KEY = 'unfinished-sign-outs';

/** The tokens that this phone has given up, kept until the server has heard so. */
export class SignOuts {
  private readonly turns = new Turns();

  constructor(
    private readonly secrets: Secrets,
    private readonly send: Send,
  ) {}

  add(token: string): Promise<void> {
    return this.update((tokens) => [...tokens, token]);
  }

  async has(token: string): Promise<boolean> {
    return (await this.tokens()).includes(token);
  }

  async finish(): Promise<void> {
    for (const token of await this.tokens()) await this.tellServer(token);
  }

  async tellServer(token: string): Promise<void> {
    const reply = await this.send({ method: 'POST', path: '/auth/signout' }, token);
    if (reply.ok || reply.status === 401)
      await this.update((tokens) => tokens.filter((other) => other !== token));
  }

  private async tokens(): Promise<string[]> {
    const stored = parseStored(await this.secrets.get(KEY).catch(() => null));
    return Array.isArray(stored) ? (stored as string[]) : [];
  }

  /** Never rejects: a token that cannot be kept here still expires on the server. */
  private async update(change: (tokens: string[]) => string[]): Promise<void> {
    const store = async (): Promise<void> => {
      const tokens = change(await this.tokens());
      if (tokens.length > 0) await this.secrets.set(KEY, JSON.stringify(tokens));
      else await this.secrets.remove(KEY);
    };
    await this.turns.take(KEY, store).catch(() => undefined);
  }
}
