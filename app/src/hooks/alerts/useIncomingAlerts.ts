import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import { alerts } from '../../services/alerts';
import { useSaved, useWatch } from '../shared/useRead';
import { useOpenAlert } from './useOpenAlert';
import { useOpenTarget } from './useOpenTarget';

const CHECK_EVERY_MS = 30_000;

/** Checks for alerts while the app is open, shows new ones, and opens the record of a tapped notification. */
export function useIncomingAlerts(): void {
  const { device, messages } = useRuntime();
  const { cache } = useAccountStores();
  const openAlert = useOpenAlert();
  const openTarget = useEffectEvent(useOpenTarget());

  useWatch([alerts.path]);
  useEffect(() => {
    const check = (): void => void cache.refresh([alerts.path]);
    const timer = setInterval(check, CHECK_EVERY_MS);
    const subscriptions = [
      device.notifications.onArrival(check),
      device.notifications.onTap((target) => openTarget(target)),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [cache, device]);

  const page = useSaved(alerts).data;
  const newest = page?.items[0];
  const announceNewest = useEffectEvent(() => {
    // An alert means that something has changed on the server.
    void cache.refreshAll();
    if (!newest || newest.readAt || messages.store.getState().current) return;
    messages.say({
      tone: 'info',
      text: newest.title,
      action: { label: 'Open', onPress: () => openAlert(newest) },
    });
  });

  const newestNumber = page && (newest?.number ?? 0);
  const highestSeen = useRef(newestNumber);
  useEffect(() => {
    if (newestNumber === undefined) return;
    if (newestNumber > (highestSeen.current ?? Infinity)) announceNewest();
    highestSeen.current = Math.max(newestNumber, highestSeen.current ?? 0);
  }, [newestNumber]);
}
