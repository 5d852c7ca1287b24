import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, space } from '../../theme';
import { Logo } from '../shared/Logo';
import { Text } from '../shared/Text';

/** The gradient and the logo that the app opens on. Its children sit at the foot. */
export function OceanBackdrop({
  caption,
  children,
}: PropsWithChildren<{ caption?: string }>): ReactElement {
  return (
    <LinearGradient colors={gradients.ocean} locations={[0, 0.4, 1]} style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.circle, styles.large]} />
      <View style={[styles.circle, styles.medium]} />
      <View style={[styles.circle, styles.small]} />
      <View style={styles.brand}>
        <Logo size={112} />
        <Text role="heading" variant="title" color={colors.onPrimary} style={styles.name}>
          Dutylane
        </Text>
        <Text color={colors.onPrimary} centered style={styles.caption}>
          {caption ?? 'Shifts, time off and vehicles in one place'}
        </Text>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: space.gutter, overflow: 'hidden' },
  brand: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: space.gutter, fontSize: 40 },
  caption: { maxWidth: 240, marginTop: space.tight, fontSize: 18 },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: 100,
    backgroundColor: colors.glass,
  },
  large: { width: 200, top: '10%', left: -60 },
  medium: { width: 130, top: '38%', right: -50 },
  small: { width: 70, top: '68%', left: 40 },
});
