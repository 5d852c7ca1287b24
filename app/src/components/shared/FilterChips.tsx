import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, layout, space } from '../../theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={layout.edgeToEdge}
      contentContainerStyle={layout.strip}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={[styles.chip, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="link" color={chosen ? colors.onPrimary : colors.label}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.card,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
