import { useEffect, useEffectEvent } from 'react';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import type { Entry } from '../../stores/outbox-entry';
import { useRetry } from './useUnsent';

/** Tells the person when the server refuses something whose form has already closed. */
export function useRefusalMessages(): void {
  const { messages } = useRuntime();
  const { outbox } = useAccountStores();
  const retry = useRetry();

  const announce = useEffectEvent((entry: Entry) =>
    messages.sayFailed(`Not sent. ${entry.label}`, () => retry(entry)),
  );
  useEffect(
    () => outbox.latestRefused.subscribe(({ entry }) => entry && announce(entry)),
    [outbox],
  );
}
