import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radius, space, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const LOOKS = {
  primary: { tint: colors.primary, text: colors.onPrimary },
  secondary: tones.info,
  danger: tones.bad,
  pale: { tint: colors.pale, text: colors.deep },
};

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  look?: keyof typeof LOOKS;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  look = 'primary',
  busy,
  disabled,
  grow,
  onPress,
}: ButtonProps): ReactElement {
  const { tint, text } = LOOKS[look];
  return (
    <Tap
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: tint },
        grow && layout.fill,
        disabled && styles.disabled,
      ]}
      onPress={() => onPress()}
    >
      {busy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text variant="strong" color={text} centered style={layout.shrink}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    gap: space.tight,
    minHeight: 52,
    paddingHorizontal: space.card,
    paddingVertical: space.tight,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.45 },
});
