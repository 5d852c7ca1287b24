import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends Action {
  color?: string;
  /** For screen readers, where the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  disabled?: boolean;
}

export function TextButton({
  label,
  icon,
  color = colors.primary,
  spokenLabel,
  disabled,
  onPress,
}: Props): ReactElement {
  const shown = disabled ? colors.secondary : color;
  return (
    <Tap
      aria-label={spokenLabel}
      disabled={disabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={18} color={shown} />}
      <Text variant="link" color={shown}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { ...layout.row, gap: 5 } });
