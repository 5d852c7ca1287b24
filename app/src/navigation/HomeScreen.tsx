import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useMembership } from '../context/membership';
import { useIncomingAlerts } from '../hooks/alerts/useIncomingAlerts';
import { usePushToken } from '../hooks/alerts/usePushToken';
import { useEssentials } from '../hooks/shared/useEssentials';
import { useRefusalMessages } from '../hooks/shared/useRefusalMessages';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { VehiclesScreen } from '../screens/fleet/VehiclesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { TimeOffScreen } from '../screens/time-off/TimeOffScreen';
import { layout } from '../theme';
import type { ScreenProps, TabName } from './routes';
import { TabBar } from './TabBar';

/** Stays at the foot of the stack, so it also hosts the work that goes on behind every screen. */
export function HomeScreen({ route, navigation }: ScreenProps<'Home'>): ReactElement {
  const { member, today } = useMembership();
  const { tab, date = today } = route.params;
  // A phone can stay open for days, and each new day opens on itself.
  useEffect(() => navigation.setParams({ date: undefined }), [navigation, today]);

  const hasPushToken = usePushToken();
  useEssentials();
  useIncomingAlerts();
  useRefusalMessages();

  const screens: Record<TabName, ReactElement> = {
    Schedule: (
      <ScheduleScreen
        date={date}
        onDateChange={(chosen) => navigation.setParams({ date: chosen })}
      />
    ),
    'Time Off': <TimeOffScreen />,
    Fleet: <FleetScreen />,
    Vehicles: <VehiclesScreen />,
    Team: <TeamScreen />,
    Profile: <ProfileScreen hasPushToken={hasPushToken} />,
  };

  return (
    <View style={layout.fill}>
      {screens[tab]}
      <TabBar
        role={member.role}
        current={tab}
        onSelect={(chosen) => navigation.setParams({ tab: chosen })}
      />
    </View>
  );
}
