import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/shared/usePullToRefresh';
import { space } from '../../theme';

/** A screen's cards, one under another. `head` runs from edge to edge above them. */
export function Scroll({
  head,
  children,
}: {
  head?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const pull = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...pull} />}
    >
      {head}
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: space.card },
});
