import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { useMembership } from '../../context/membership';
import { useChange } from '../../hooks/shared/useChange';
import { useRead } from '../../hooks/shared/useRead';
import { editProfile } from '../../services/accounts';
import { pushStatus } from '../../services/alerts';

function pushExplanation(state: {
  enabled: boolean;
  hasToken: boolean;
  serverDelivers: boolean | undefined;
}): string {
  if (!state.enabled) return 'Off. Alerts still show in the app.';
  if (state.serverDelivers === false)
    return 'Alerts show while the app is open. A closed app needs a push relay, which this server does not have.';
  if (!state.hasToken)
    return 'This phone is not set up for push yet. It needs a connection, and Settings must allow notifications. Alerts still show in the app.';
  if (state.serverDelivers)
    return 'Alerts reach this phone through your server’s push relay, even when the app is closed.';
  return 'A closed app gets alerts only if your server has a push relay.';
}

/** The switch for push, with the truth about whether push can reach this phone. */
export function NotificationSwitch({ hasPushToken }: { hasPushToken: boolean }): ReactElement {
  const { member } = useMembership();
  const serverDelivers = useRead(pushStatus).data?.delivers;
  const makeChange = useChange();
  return (
    <SwitchRow
      label="Notifications"
      hint={pushExplanation({
        enabled: member.pushEnabled,
        hasToken: hasPushToken,
        serverDelivers,
      })}
      value={member.pushEnabled}
      onChange={(pushEnabled) =>
        makeChange(editProfile(member, { pushEnabled }), {
          savedMessage: `Notifications are ${pushEnabled ? 'on' : 'off'}.`,
        })
      }
    />
  );
}
