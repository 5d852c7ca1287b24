import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  role?: keyof typeof MARKS;
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
}

export function OptionRow({
  role = 'radio',
  label,
  detail,
  checked,
  onPress,
}: Props): ReactElement {
  return (
    <Tap role={role} aria-checked={checked} style={styles.row} onPress={() => onPress()}>
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        size={24}
        color={checked ? colors.primary : colors.secondary}
      />
      <View style={layout.fill}>
        <Text variant="strong">{label}</Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, flexGrow: 1, flexShrink: 1, minHeight: 52, paddingVertical: space.tight },
});
