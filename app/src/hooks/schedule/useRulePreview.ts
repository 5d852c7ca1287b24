import type { RuleChangePreview } from '@dutylane/domain/schedule/rule';
import { countOf } from '@dutylane/domain/text/count-of';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import type { Question } from '../../device/device';
import type { Command } from '../../services/change';
import { isPassing } from '../../services/http';
import type { SaveResult } from '../shared/useForm';

const WITHOUT_PREVIEW =
  'The changes cannot be counted without a connection. Future shifts that no longer fit the rule will be moved or cancelled.';

function describe({ moved, cancelled, kept }: RuleChangePreview): string {
  const lines = [
    moved > 0 && `${countOf(moved, 'future shift')} will move to the new times.`,
    cancelled > 0 && `${countOf(cancelled, 'future shift')} will be cancelled.`,
    cancelled > 0 &&
      moved > 0 &&
      'Those no longer fit the rule, or their driver’s hours, rest or time off.',
    moved + cancelled > 0 ? 'Their drivers will be told.' : 'No future shift will change.',
    kept > 0 && `${countOf(kept, 'shift')} set by hand will stay.`,
  ];
  return lines.filter(Boolean).join(' ');
}

/** Shows what a change of a rule would do to its shifts, and asks whether to go ahead. */
export function useRulePreview(): (
  preview: Command<RuleChangePreview>,
  question: Omit<Question, 'message'>,
) => Promise<SaveResult> {
  const { device } = useRuntime();
  const { send } = useAccountStores();

  return async (preview, question) => {
    const reply = await send<RuleChangePreview>(preview);
    if (!reply.ok && !isPassing(reply)) return reply.problem;
    const message = reply.ok ? describe(reply.data) : WITHOUT_PREVIEW;
    return (await device.confirm({ ...question, message })) ? null : 'held';
  };
}
