import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  figure: number;
  label: string;
  selected?: boolean;
  onPress: () => void;
}

export function FigureCard({ icon, tone, figure, label, selected, onPress }: Props): ReactElement {
  return (
    <Tap
      aria-selected={selected}
      style={[styles.card, selected && styles.selected]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={24} color={tones[tone].text} />
      <View style={layout.fill}>
        <Text variant="figure">{figure}</Text>
        <Text variant="detail">{label}</Text>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.card,
    ...layout.row,
    flex: 1,
    alignSelf: 'stretch',
    gap: space.tight,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
});
