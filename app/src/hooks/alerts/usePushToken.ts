import type { DeviceToken } from '@dutylane/domain/alerts/alert';
import { useEffect, useState } from 'react';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useOnline, useRuntime } from '../../context/runtime';
import * as alertsApi from '../../services/alerts';

/** Registers this phone for push. Gives whether the server has accepted its token. */
export function usePushToken(): boolean {
  const { device } = useRuntime();
  const { send } = useAccountStores();
  const { pushEnabled } = useMembership().member;
  const online = useOnline();
  const [token, setToken] = useState<DeviceToken | null>(null);
  const [registered, setRegistered] = useState<string>();

  useEffect(() => {
    if (!pushEnabled) return undefined;
    void device.notifications.token({ mayAsk: true }).then(setToken);
    // The person may have changed the permission in the phone's settings.
    return device.onForeground(() => {
      void device.notifications.token({ mayAsk: false }).then(setToken);
    });
  }, [device, pushEnabled]);

  useEffect(() => {
    if (!token || !online) return;
    void send(alertsApi.registerToken(token)).then((reply) => {
      if (reply.ok) setRegistered(token.token);
    });
  }, [send, token, online]);

  return token !== null && token.token === registered;
}
