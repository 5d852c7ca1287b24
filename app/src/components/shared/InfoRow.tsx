import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: string;
  end?: ReactNode;
}

export function InfoRow({ icon, label, value, valueColor, end }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <IconTile icon={icon} size={40} />
      <View accessible style={layout.fill}>
        <Text variant="detail">{label}</Text>
        <Text variant="strong" color={valueColor}>
          {value}
        </Text>
      </View>
      {end}
    </View>
  );
}
