import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/runtime';
import { colors, floating, layout, radius, space, tones } from '../../theme';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { TONE_ICONS } from '../shared/Notice';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';

const BRIEF_MS = 2_500;
const LASTING_MS = 8_000;
const OFF_SCREEN = -220;
/** Leaves the back button and the bell free. */
const BELOW_HEADER = 68;

/** The message that slides in at the top. Good news leaves soon, and lets taps through meanwhile. */
export function Snackbar(): ReactElement | null {
  const { messages } = useRuntime();
  const message = useStore(messages.store, (state) => state.current);
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(OFF_SCREEN));
  const isBrief = message?.tone === 'good';

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    offset.setValue(OFF_SCREEN);
    Animated.timing(offset, { toValue: 0, duration: 220, useNativeDriver: true }).start();
    const timer = setTimeout(() => messages.clear(), isBrief ? BRIEF_MS : LASTING_MS);
    return () => clearTimeout(timer);
  }, [message, messages, offset, isBrief]);

  if (!message) return null;
  const { text, tone, action } = message;
  const place = { top: insets.top + BELOW_HEADER, transform: [{ translateY: offset }] };

  function act(): void {
    messages.clear();
    action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      style={[
        styles.bar,
        place,
        { backgroundColor: tones[tone].text },
        isBrief && styles.untouchable,
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={colors.onPrimary} />
      <Text variant="link" color={colors.onPrimary} style={styles.text}>
        {text}
      </Text>
      {action && <TextButton label={action.label} color={colors.onPrimary} onPress={act} />}
      {!isBrief && (
        <IconButton
          label="Close message"
          icon="close"
          color={colors.onPrimary}
          onPress={() => messages.clear()}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    ...floating,
    position: 'absolute',
    left: space.gap,
    right: space.gap,
    gap: space.tight,
    minHeight: 52,
    paddingLeft: space.card,
    paddingRight: 4,
    borderRadius: radius.card,
  },
  text: { flex: 1, paddingVertical: space.gap },
  untouchable: { pointerEvents: 'none' },
});
