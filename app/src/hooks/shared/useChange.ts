import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useRuntime } from '../../context/runtime';
import type { Question } from '../../device/device';
import type { Change, Origin } from '../../services/change';
import type { Outcome, Submission } from '../../stores/outbox';

/** Gives a function that makes the origin of a new record: a fresh id, the member and the time. */
export function useOrigin(): () => Origin {
  const { device } = useRuntime();
  const { company, member } = useMembership();
  return () => ({ id: device.randomId(), company, member, now: new Date() });
}

/** Puts a change in the outbox, and says whether it was saved or queued. A refusal is the caller's to show. */
export function useSubmit(): (submission: Submission, savedMessage: string) => Promise<Outcome> {
  const { messages } = useRuntime();
  const { outbox, cache } = useAccountStores();

  return async (submission, savedMessage) => {
    const outcome = await outbox.submit(submission);
    if (outcome.status === 'saved') messages.sayDone(savedMessage);
    // A refusal often means that the screen was out of date.
    else if (outcome.status === 'refused') void cache.refreshWatched();
    else
      messages.say({
        tone: 'warning',
        text: 'Saved on this phone. It will be sent when there is a connection.',
      });
    return outcome;
  };
}

interface ChangeOptions {
  savedMessage: string;
  /** Asked first. Give it for anything that cannot be undone. */
  confirm?: Question;
  onDone?: () => void;
}

/** For a change that takes one tap and no form. */
export function useChange(): (change: Change, options: ChangeOptions) => void {
  const { device, messages } = useRuntime();
  const submit = useSubmit();

  async function make(change: Change, { confirm, ...options }: ChangeOptions): Promise<void> {
    if (confirm && !(await device.confirm(confirm))) return;
    const outcome = await submit({ change }, options.savedMessage);
    if (outcome.status === 'refused')
      messages.sayFailed(outcome.problem.message, () => void make(change, options));
    else options.onDone?.();
  }

  return (change, options) => void make(change, options);
}
