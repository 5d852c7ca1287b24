import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, layout, radius, space } from '../../theme';
import { Bell } from '../alerts/Bell';
import { Text } from '../shared/Text';

/** The gradient above the week. The sheet below overlaps its foot. */
export function ScheduleHeader({
  greeting,
  children,
}: {
  greeting: string;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradients.header}
      style={[styles.header, { paddingTop: insets.top + space.gap }]}
    >
      <StatusBar style="light" />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text
            variant="strong"
            color={colors.onPrimary}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {greeting}
          </Text>
          <Text role="heading" variant="title" color={colors.onPrimary}>
            Schedule
          </Text>
        </View>
        <Bell color={colors.onPrimary} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: radius.sheet },
});
