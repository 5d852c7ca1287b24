import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export function Notice({
  text,
  tone = 'info',
  icon = TONE_ICONS[tone],
  onPress,
}: Props): ReactElement {
  const color = tones[tone].text;
  const notice = (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="link" color={color} style={layout.fill}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color={color} />}
    </View>
  );
  return onPress ? <Tap onPress={() => onPress()}>{notice}</Tap> : notice;
}

const styles = StyleSheet.create({
  notice: { ...layout.row, gap: space.tight, padding: space.gap, borderRadius: radius.tile },
});
