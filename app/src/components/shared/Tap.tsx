import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from '../../theme';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export function Tap({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
