import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAttention } from '../../hooks/dispatch/useAttention';
import { colors, layout, radius, space, tones } from '../../theme';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';

const MOST_SHOWN = 5;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** The soonest things that need a manager, side by side so that the week keeps its room. */
export function AttentionBar({ onSeeAll }: { onSeeAll: () => void }): ReactElement | null {
  const rows = useAttention().data ?? [];
  if (rows.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layout.edgeToEdge}
      contentContainerStyle={layout.strip}
    >
      <Tap style={[styles.card, { backgroundColor: tones.bad.text }]} onPress={onSeeAll}>
        <View>
          <Text variant="link" color={colors.onPrimary} {...ONE_LINE}>
            Needs attention
          </Text>
          <Text variant="chip" color={colors.onPrimary} {...ONE_LINE}>
            See all {rows.length}
          </Text>
        </View>
      </Tap>
      {rows.slice(0, MOST_SHOWN).map(({ id, icon, tone, title, detail, onPress }) => (
        <Tap
          key={id}
          style={[styles.card, { backgroundColor: tones[tone].tint }]}
          onPress={onPress}
        >
          <Icon name={icon} color={tones[tone].text} />
          <View style={layout.shrink}>
            <Text variant="link" color={tones[tone].text} {...ONE_LINE}>
              {title}
            </Text>
            <Text variant="chip" color={colors.label} {...ONE_LINE}>
              {detail}
            </Text>
          </View>
        </Tap>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.row,
    gap: space.tight,
    maxWidth: 320,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.tile,
  },
});
