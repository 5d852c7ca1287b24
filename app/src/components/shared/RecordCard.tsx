import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { colors, layout, type Tone } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { type Status, StatusChip, StatusChips, type Statuses } from './StatusChip';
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
          <Text variant="detail" numberOfLines={4}>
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

/** Below this width, counted in text-sized points, a chip beside the title would squeeze it. */
const ROOM_FOR_CHIP = 360;

interface Props extends RecordLineProps {
  /** The record's one status. It sits beside the title where there is room. */
  status?: Status;
  statuses?: Statuses;
  onPress?: () => void;
  children?: ReactNode;
}

export function RecordCard(props: Props): ReactElement {
  const { status, statuses = [], end, onPress, children, ...line } = props;
  const { width, fontScale } = useWindowDimensions();
  const chip =
    status && width / fontScale >= ROOM_FOR_CHIP ? <StatusChip {...status} /> : undefined;
  return (
    <Card onPress={onPress}>
      <RecordLine {...line} end={chip ?? end ?? (onPress && <Chevron />)} />
      <StatusChips statuses={[!chip && status, ...statuses]} />
      {children}
    </Card>
  );
}
