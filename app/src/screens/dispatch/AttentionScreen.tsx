import { ATTENTION_DAYS } from '@dutylane/domain/dispatch/attention';
import type { ReactElement } from 'react';
import { RecordList, section } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { RecordCard } from '../../components/shared/RecordCard';
import { useAttention } from '../../hooks/dispatch/useAttention';

export function AttentionScreen(): ReactElement {
  const reading = useAttention();
  return (
    <Screen title="Needs attention">
      <RecordList
        reading={reading}
        items={section(`The next ${ATTENTION_DAYS} days`, reading.data ?? [])}
        keyOf={(row) => row.id}
        renderItem={(row) => <RecordCard {...row} />}
        empty={{
          icon: 'checkmark-done',
          tone: 'good',
          title: 'All clear',
          text: `Nothing needs you in the next ${ATTENTION_DAYS} days.`,
        }}
      />
    </Screen>
  );
}
