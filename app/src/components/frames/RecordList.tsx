import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/shared/usePullToRefresh';
import type { Reading } from '../../hooks/shared/useRead';
import { space } from '../../theme';
import { EmptyState, type EmptyStateProps } from '../shared/EmptyState';
import { SectionTitle } from '../shared/SectionTitle';
import { NoData } from './NoData';

/** Keeps the last card clear of the floating button. */
export const LIST_FOOT = 88;

interface Props<Item> {
  /** Left out for items that are already at hand. */
  reading?: Reading<unknown>;
  /** A string among the items is a section's title. */
  items: (Item | string)[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty?: EmptyStateProps;
  onEndReached?: () => void;
}

/** The items under a title, or nothing if there are none. */
export function section<Item>(title: string, items: Item[]): (Item | string)[] {
  return items.length > 0 ? [title, ...items] : [];
}

/** A list of cards of any length, with its loading, empty, error and never-saved states. */
export function RecordList<Item extends object>({
  reading,
  items,
  keyOf,
  renderItem,
  header,
  empty,
  onEndReached,
}: Props<Item>): ReactElement {
  const pull = usePullToRefresh();
  const hasData = !reading || reading.data !== undefined;
  return (
    <FlashList
      {...pull}
      data={hasData ? items : []}
      keyExtractor={(item) => (typeof item === 'string' ? item : keyOf(item))}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? <SectionTitle title={item} /> : renderItem(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.item}>
          {hasData ? empty && <EmptyState {...empty} /> : <NoData failure={reading.failure} />}
        </View>
      }
      contentContainerStyle={styles.content}
      // New records come first, and must not be added out of sight above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.gap, paddingBottom: LIST_FOOT },
  item: { gap: space.gap, paddingHorizontal: space.gutter, paddingBottom: space.gap },
});
