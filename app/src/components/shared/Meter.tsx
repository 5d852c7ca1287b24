import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

interface Props {
  value: number;
  max: number;
  color?: string;
  trackColor?: string;
}

/** The figures beside it say the same, so screen readers skip it. */
export function Meter({
  value,
  max,
  color = colors.primary,
  trackColor = colors.border,
}: Props): ReactElement {
  const share = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
