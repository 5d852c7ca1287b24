import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, layout, MIN_TARGET } from '../../theme';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text variant="strong" color={colors.label}>
          {label}
        </Text>
        {!!hint && <Text variant="detail">{hint}</Text>}
      </View>
      <Switch
        accessibilityLabel={label}
        hitSlop={12}
        trackColor={{ true: colors.primary, false: colors.secondary }}
        thumbColor={colors.card}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, minHeight: MIN_TARGET } });
