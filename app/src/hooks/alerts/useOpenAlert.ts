import type { Alert } from '@dutylane/domain/alerts/alert';
import { useAccountStores } from '../../context/account';
import * as alertsApi from '../../services/alerts';
import { useOpenTarget } from './useOpenTarget';

export function useOpenAlert(): (alert: Alert) => void {
  const { outbox } = useAccountStores();
  const openTarget = useOpenTarget();
  return (alert) => {
    if (!alert.readAt) void outbox.submit({ change: alertsApi.markRead(alert, new Date()) });
    openTarget(alert.target);
  };
}
