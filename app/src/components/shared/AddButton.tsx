import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, floating, layout, space } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** Floats over a list. It is round, or a pill that shows its label. */
export function AddButton({
  label,
  icon = 'add',
  showLabel,
  onPress,
}: Action & { showLabel?: boolean }): ReactElement {
  return (
    <Tap
      aria-label={label}
      style={[styles.button, showLabel && styles.pill]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={showLabel ? 22 : 30} color={colors.onPrimary} />
      {showLabel && (
        <Text variant="strong" color={colors.onPrimary} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    ...floating,
    position: 'absolute',
    right: space.gutter,
    bottom: space.card,
    gap: space.tight,
    minWidth: 60,
    height: 60,
    borderRadius: 30,
    backgroundColor: colors.primary,
  },
  pill: { height: 56, paddingHorizontal: space.gutter },
});
