import { createStore } from 'zustand/vanilla';

export interface Message {
  text: string;
  tone: 'good' | 'warning' | 'bad' | 'info';
  action?: { label: string; onPress: () => void };
}

/** The message that slides in at the top. A new one replaces the last. */
export class Messages {
  readonly store = createStore<{ current: Message | null }>(() => ({ current: null }));

  say(message: Message): void {
    this.store.setState({ current: message });
  }

  sayDone(text: string): void {
    this.say({ text, tone: 'good' });
  }

  sayFailed(text: string, retry?: () => void): void {
    this.say({ text, tone: 'bad', action: retry && { label: 'Retry', onPress: retry } });
  }

  clear(): void {
    this.store.setState({ current: null });
  }
}
