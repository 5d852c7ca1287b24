import { StackActions } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import { useStack } from '../../navigation/routes';
import type { Entry } from '../../stores/outbox-entry';
import { useSubmit } from './useChange';

/** The outbox's entries that hold something a person entered. */
export function useUnsent(): Entry[] {
  const { entries } = useStore(useAccountStores().outbox.entries.store);
  return entries.filter((entry) => !entry.minor);
}

/** Reopens a refused entry's form as it was filled in. An entry with no form is sent again as it is. */
export function useRetry(): (entry: Entry) => void {
  const { messages } = useRuntime();
  const navigation = useStack();
  const submit = useSubmit();

  return (entry) => {
    if (entry.form) {
      navigation.dispatch(
        StackActions.push(entry.form.screen, { ...entry.form.params, retryOf: entry.id }),
      );
      return;
    }
    void submit({ change: entry, replaces: entry.id }, 'Sent.').then((outcome) => {
      if (outcome.status === 'refused') messages.sayFailed(outcome.problem.message);
    });
  };
}
