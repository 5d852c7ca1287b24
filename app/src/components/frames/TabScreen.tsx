import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../theme';
import { Bell } from '../alerts/Bell';
import { Text } from '../shared/Text';
import { SyncNotices } from './SyncNotices';

/** The frame of a tab: a large title and a subtitle, with the bell. */
export function TabScreen({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar style="dark" />
      <View style={styles.header}>
        <View style={layout.fill}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color={colors.secondary} numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <Bell color={colors.text} />
      </View>
      <SyncNotices withUnsent />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...layout.row,
    paddingHorizontal: space.gutter,
    paddingTop: space.card,
    paddingBottom: 4,
  },
});
