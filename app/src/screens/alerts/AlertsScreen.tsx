import type { ReactElement } from 'react';
import { AlertCard } from '../../components/alerts/AlertCard';
import { RecordList } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { TextButton } from '../../components/shared/TextButton';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { usePages } from '../../hooks/shared/usePages';
import * as alertsApi from '../../services/alerts';

export function AlertsScreen(): ReactElement {
  const { company, now } = useMembership();
  const { outbox } = useAccountStores();
  const reading = usePages(alertsApi.alerts);
  const openAlert = useOpenAlert();
  const newest = reading.data?.items[0];
  const unread = reading.data?.unreadCount ?? 0;

  const markAllRead = newest && unread > 0 && (
    <TextButton
      label="Mark all read"
      onPress={() => void outbox.submit({ change: alertsApi.markAllRead(newest, now) })}
    />
  );

  return (
    <Screen title={unread > 0 ? `Alerts (${unread})` : 'Alerts'} headerEnd={markAllRead}>
      <RecordList
        reading={reading}
        items={reading.data?.items}
        keyOf={(alert) => alert.id}
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            timezone={company.timezone}
            onOpen={() => openAlert(alert)}
            onDismiss={() => void outbox.submit({ change: alertsApi.dismiss(alert) })}
          />
        )}
        empty={{
          icon: 'notifications-outline',
          title: 'No alerts',
          text: 'News about your shifts, time off and vehicles will show here.',
        }}
        onEndReached={reading.loadMore}
      />
    </Screen>
  );
}
