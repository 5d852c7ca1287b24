import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, layout, type Tone } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { StatusChips, type Statuses } from './StatusChip';
import { Text } from './Text';

export interface RecordLineProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  end?: ReactNode;
}

/** An icon tile, a bold title over a grey line, and something at the end. */
export function RecordLine({ icon, tone, title, detail, end }: RecordLineProps): ReactElement {
  return (
    <View style={layout.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </View>
      {end}
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" color={colors.secondary} />;
}

interface Props extends RecordLineProps {
  statuses?: Statuses;
  onPress?: () => void;
  children?: ReactNode;
}

export function RecordCard({
  statuses = [],
  end,
  onPress,
  children,
  ...line
}: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <RecordLine {...line} end={end ?? (onPress && <Chevron />)} />
      <StatusChips statuses={statuses} />
      {children}
    </Card>
  );
}
