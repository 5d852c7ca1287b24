import { groupBy } from '@dutylane/domain/lists/group-by';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { useRead } from '../../hooks/shared/useRead';
import * as dispatchApi from '../../services/dispatch';
import { Notice } from '../shared/Notice';

/** Sums up what needs a manager in the coming days. It shows only when something does. */
export function AttentionBar({ onPress }: { onPress: () => void }): ReactElement | null {
  const items = useRead(dispatchApi.attention).data?.items ?? [];
  if (items.length === 0) return null;
  const counts = [...groupBy(items, (item) => item.kind)].map(([kind, { length }]) =>
    countOf(length, kind === 'slot' ? 'short shift' : kind),
  );
  return <Notice tone="bad" text={`Needs attention: ${counts.join(', ')}`} onPress={onPress} />;
}
