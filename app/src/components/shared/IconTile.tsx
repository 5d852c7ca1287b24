import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'info', size = 44, round }: Props): ReactElement {
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : radius.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
