import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeekRow } from '../../hooks/schedule/week-rows';
import { usePullToRefresh } from '../../hooks/shared/usePullToRefresh';
import { colors, radius, raised, space } from '../../theme';
import { LIST_FOOT } from '../frames/RecordList';

interface Props {
  rows: WeekRow[];
  /** The day that is scrolled to. */
  date: CalendarDate;
  renderRow: (row: WeekRow) => ReactElement;
}

/** The week's days as cards. Each line is an item of its own, so a day of 500 shifts stays light. */
export function WeekList({ rows, date, renderRow }: Props): ReactElement {
  const pull = usePullToRefresh();
  const list = useRef<FlashListRef<WeekRow>>(null);
  const dayIndex = rows.findIndex((row) => row.key === date);

  const scrollToDay = useEffectEvent(() => void list.current?.scrollToIndex({ index: dayIndex }));
  useEffect(() => scrollToDay(), [date]);

  return (
    <FlashList
      {...pull}
      ref={list}
      data={rows}
      initialScrollIndex={dayIndex}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => (
        <View
          style={[
            styles.slice,
            item.kind === 'day' && styles.firstSlice,
            item.endsDay && styles.lastSlice,
          ]}
        >
          <View
            style={[styles.card, item.kind === 'day' && styles.top, item.endsDay && styles.bottom]}
          >
            {renderRow(item)}
          </View>
        </View>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_FOOT },
  // Each slice clips its own shadow, so that the slices of a day join into one card.
  slice: { paddingHorizontal: space.gutter, overflow: 'hidden' },
  firstSlice: { paddingTop: 4 },
  lastSlice: { paddingBottom: space.tight },
  card: { ...raised, paddingHorizontal: space.card, backgroundColor: colors.card },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
