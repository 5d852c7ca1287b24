import type { DeviceToken } from '@dutylane/domain/alerts/alert';
import { useEffect, useState } from 'react';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useOnline, useRuntime } from '../../context/runtime';
import * as alertsApi from '../../services/alerts';

/** Registers this phone for push. Gives whether the phone has a token at all. */
export function usePushToken(): boolean {
  const { device } = useRuntime();
  const { send } = useAccountStores();
  const { pushEnabled } = useMembership().member;
  const online = useOnline();
  const [token, setToken] = useState<DeviceToken | null>(null);

  useEffect(() => {
    if (pushEnabled) void device.notifications.token().then(setToken);
  }, [device, pushEnabled]);

  useEffect(() => {
    if (token && online) void send(alertsApi.registerToken(token));
  }, [send, token, online]);

  return token !== null;
}
