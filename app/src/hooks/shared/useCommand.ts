import { useRef, useState } from 'react';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import type { Command } from '../../services/change';
import { isPassing, type Reply } from '../../services/http';

export type SendCommand = <Answer>(command: Command<Answer>) => Promise<Reply<Answer>>;

/** Sends a write that needs a connection. Trying it again after a lost answer reuses its key. */
export function useSendCommand(): SendCommand {
  const { device } = useRuntime();
  const { send, cache } = useAccountStores();
  const unanswered = useRef(new Map<string, string>());

  return async <Answer>(command: Command<Answer>) => {
    const signature = JSON.stringify([command.path, command.body]);
    const idempotencyKey = unanswered.current.get(signature) ?? device.randomId();
    unanswered.current.set(signature, idempotencyKey);

    const reply = await send<Answer>({ ...command, idempotencyKey });
    if (!reply.ok && isPassing(reply)) return reply;

    unanswered.current.delete(signature);
    if (reply.ok && command.recordIn) cache.noteLanded(command.recordIn(reply.data));
    // A refusal often means that the screen was out of date.
    void cache.refreshWatched();
    return reply;
  };
}

interface CommandRunner {
  busy: boolean;
  run: <Answer>(command: Command<Answer>, onDone: (answer: Answer) => void) => void;
}

/** For a button that needs a connection. A failure shows as a message, with Retry if that could help. */
export function useCommand(): CommandRunner {
  const { messages } = useRuntime();
  const sendCommand = useSendCommand();
  const [busy, setBusy] = useState(false);

  function run<Answer>(command: Command<Answer>, onDone: (answer: Answer) => void): void {
    setBusy(true);
    void sendCommand(command).then((reply) => {
      setBusy(false);
      if (reply.ok) onDone(reply.data);
      else
        messages.sayFailed(
          reply.problem.message,
          isPassing(reply) ? () => run(command, onDone) : undefined,
        );
    });
  }

  return { busy, run };
}
