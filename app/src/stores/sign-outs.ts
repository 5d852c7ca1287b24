import type { Secrets } from '../device/device';
import type { Send } from '../services/http';

const KEY = 'unfinished-sign-outs';

/** The tokens that this phone has given up, kept until the server has heard so. */
export class SignOuts {
  constructor(
    private readonly secrets: Secrets,
    private readonly send: Send,
  ) {}

  async add(token: string): Promise<void> {
    await this.store([...(await this.tokens()), token]);
  }

  async finish(): Promise<void> {
    for (const token of await this.tokens()) {
      const reply = await this.send({ method: 'POST', path: '/auth/signout' }, token);
      if (reply.ok || reply.status === 401)
        await this.store((await this.tokens()).filter((other) => other !== token));
    }
  }

  private async tokens(): Promise<string[]> {
    return JSON.parse((await this.secrets.get(KEY)) ?? '[]') as string[];
  }

  private store(tokens: string[]): Promise<void> {
    return tokens.length > 0
      ? this.secrets.set(KEY, JSON.stringify(tokens))
      : this.secrets.remove(KEY);
  }
}
