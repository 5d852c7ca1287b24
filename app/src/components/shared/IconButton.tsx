import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';

export function IconButton({
  label,
  icon,
  color,
  onPress,
}: Required<Action> & { color?: string }): ReactElement {
  return (
    <Tap aria-label={label} style={styles.button} onPress={() => onPress()}>
      <Icon name={icon} size={24} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
