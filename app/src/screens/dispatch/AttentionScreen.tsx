import { ATTENTION_DAYS } from '@dutylane/domain/dispatch/attention';
import type { ReactElement } from 'react';
import { attentionKey, AttentionRow } from '../../components/dispatch/AttentionRow';
import { RecordList, section } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { useRead } from '../../hooks/shared/useRead';
import { useNames } from '../../hooks/team/useNames';
import * as dispatchApi from '../../services/dispatch';

export function AttentionScreen(): ReactElement {
  const reading = useRead(dispatchApi.attention);
  const { nameOf } = useNames();
  return (
    <Screen title="Needs attention">
      <RecordList
        reading={reading}
        items={section(`The next ${ATTENTION_DAYS} days`, reading.data?.items ?? [])}
        keyOf={attentionKey}
        renderItem={(item) => <AttentionRow item={item} nameOf={nameOf} />}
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
