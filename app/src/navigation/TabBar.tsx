import { can, type Role } from '@dutylane/domain/team/permissions';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/shared/Icon';
import { Tap } from '../components/shared/Tap';
import { Text } from '../components/shared/Text';
import { colors } from '../theme';
import type { TabName } from './routes';

const ICONS: Record<TabName, { on: IconName; off: IconName }> = {
  Schedule: { on: 'calendar', off: 'calendar-outline' },
  'Time Off': { on: 'sunny', off: 'sunny-outline' },
  Fleet: { on: 'bus', off: 'bus-outline' },
  Vehicles: { on: 'bus', off: 'bus-outline' },
  Team: { on: 'people', off: 'people-outline' },
  Profile: { on: 'person-circle', off: 'person-circle-outline' },
};

function tabsFor(role: Role): TabName[] {
  const vehicles = can({ role }, 'fleet.manage') ? 'Fleet' : 'Vehicles';
  const team: TabName[] = can({ role }, 'team.view') ? ['Team'] : [];
  return ['Schedule', 'Time Off', vehicles, ...team, 'Profile'];
}

interface Props {
  role: Role;
  current: TabName;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ role, current, onSelect }: Props): ReactElement {
  const insets = useSafeAreaInsets();

  // Android's back button returns to Schedule before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (current !== 'Schedule') onSelect('Schedule');
        return current !== 'Schedule';
      });
      return () => subscription.remove();
    }, [current, onSelect]),
  );

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabsFor(role).map((tab) => {
        const selected = tab === current;
        const color = selected ? colors.primary : colors.secondary;
        return (
          <Tap
            key={tab}
            role="tab"
            aria-selected={selected}
            style={styles.tab}
            onPress={() => onSelect(tab)}
          >
            <Icon name={ICONS[tab][selected ? 'on' : 'off']} size={24} color={color} />
            <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {tab}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
});
