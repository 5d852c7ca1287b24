import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function YearPicker({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactElement {
  return (
    <View style={styles.picker}>
      <IconButton label="Previous year" icon="chevron-back" onPress={() => onChange(year - 1)} />
      <Text variant="strong">{year}</Text>
      <IconButton label="Next year" icon="chevron-forward" onPress={() => onChange(year + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { ...layout.row, gap: 0 } });
