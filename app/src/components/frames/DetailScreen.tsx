import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../../navigation/routes';
import { colors, gradients, MIN_TARGET, raised, space, type Tone } from '../../theme';
import type { IconName } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { IconTile } from '../shared/IconTile';
import { StatusChips, type Statuses } from '../shared/StatusChip';
import { Text } from '../shared/Text';
import { Scroll } from './Scroll';
import { SyncNotices } from './SyncNotices';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  statuses: Statuses;
  children: ReactNode;
}

/** The frame of one record: a grey head with a round icon, over its sections. */
export function DetailScreen({
  icon,
  tone,
  title,
  subtitle,
  statuses,
  children,
}: Props): ReactElement {
  const navigation = useStack();
  const insets = useSafeAreaInsets();

  const head = (
    <>
      <LinearGradient colors={gradients.detail} style={styles.head}>
        <IconTile icon={icon} tone={tone} size={72} round />
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color={colors.label} centered>
            {subtitle}
          </Text>
        )}
        <StatusChips statuses={statuses} centered />
      </LinearGradient>
      <SyncNotices />
    </>
  );

  return (
    <View style={[styles.page, { paddingBottom: insets.bottom }]}>
      <StatusBar style="dark" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={[styles.back, { top: insets.top + space.gap }]}>
        <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      </View>
      <Scroll head={head}>{children}</Scroll>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: gradients.detail[0] },
  head: { alignItems: 'center', gap: 6, padding: space.gutter },
  back: {
    ...raised,
    position: 'absolute',
    zIndex: 1,
    left: space.gap,
    borderRadius: MIN_TARGET / 2,
    backgroundColor: colors.card,
  },
});
