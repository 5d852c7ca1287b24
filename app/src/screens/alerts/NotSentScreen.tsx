import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecordList, section } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { Button } from '../../components/shared/Button';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { QUEUED } from '../../components/shared/StatusChip';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import { useRetry, useUnsent } from '../../hooks/shared/useUnsent';
import { dependantsOf, type Entry } from '../../stores/outbox-entry';
import { layout } from '../../theme';

function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const { device } = useRuntime();
  const { outbox } = useAccountStores();
  const retry = useRetry();

  async function discard(): Promise<void> {
    const others = dependantsOf(entry, outbox.entries.all).length;
    const along =
      others > 0
        ? `, along with ${countOf(others, 'entry', 'entries')} made after it for the same record`
        : '';
    const question = {
      title: 'Discard this entry?',
      message: `It is deleted from this phone${along}.`,
      action: 'Discard',
      destructive: true,
    };
    if (await device.confirm(question)) await outbox.discard([entry]);
  }

  const discardButton = (
    <Button grow label="Discard" look="danger" onPress={() => void discard()} />
  );
  if (!entry.refusal) {
    const isStuck = outbox.courier.isStuck(entry);
    return (
      <RecordCard
        icon="cloud-upload"
        tone="warning"
        title={entry.label}
        detail={isStuck ? 'The server keeps failing on this one.' : undefined}
        statuses={[QUEUED]}
      >
        {isStuck && <View style={layout.row}>{discardButton}</View>}
      </RecordCard>
    );
  }
  return (
    <RecordCard icon="alert-circle" tone="bad" title={entry.label}>
      <Notice tone="bad" text={entry.refusal.message} />
      <View style={layout.row}>
        {discardButton}
        <Button grow label="Retry" onPress={() => retry(entry)} />
      </View>
    </RecordCard>
  );
}

export function NotSentScreen(): ReactElement {
  const entries = useUnsent();
  return (
    <Screen title="Not sent">
      <RecordList
        items={[
          ...section(
            'Refused by the server',
            entries.filter((entry) => entry.refusal),
          ),
          ...section(
            'Waiting to be sent',
            entries.filter((entry) => !entry.refusal),
          ),
        ]}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <EntryCard entry={entry} />}
        empty={{
          icon: 'checkmark-done',
          tone: 'good',
          title: 'Everything is sent',
          text: 'All that you entered has reached the server.',
        }}
      />
    </Screen>
  );
}
