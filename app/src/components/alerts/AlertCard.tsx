import type { Alert, AlertTarget } from '@dutylane/domain/alerts/alert';
import { instantLabel } from '@dutylane/domain/calendar/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space, tones } from '../../theme';
import type { IconName } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { IconTile } from '../shared/IconTile';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';

const ICONS: Record<AlertTarget['type'], IconName> = {
  shift: 'time',
  day: 'calendar',
  timeoff: 'sunny',
  issue: 'construct',
  vehicle: 'alarm',
};

interface Props {
  alert: Alert;
  timezone: string;
  onOpen: () => void;
  onDismiss: () => void;
}

export function AlertCard({ alert, timezone, onOpen, onDismiss }: Props): ReactElement {
  const when = instantLabel(new Date(alert.createdAt), timezone);
  return (
    <View style={[styles.card, !alert.readAt && styles.unread]}>
      <Tap style={styles.content} onPress={onOpen}>
        <IconTile
          icon={ICONS[alert.target.type]}
          tone={alert.readAt ? 'neutral' : 'info'}
          size={40}
          round
        />
        <View style={styles.words}>
          <Text variant="strong">{alert.title}</Text>
          <Text variant="detail" color={colors.label}>
            {alert.body}
          </Text>
          <Text variant="chip" color={tones.neutral.text}>
            {alert.readAt ? when : `New · ${when}`}
          </Text>
        </View>
      </Tap>
      <IconButton
        label={`Dismiss ${alert.title}`}
        icon="close-outline"
        color={colors.secondary}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layout.card,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: 0,
    borderLeftWidth: 4,
    borderColor: colors.card,
  },
  unread: { borderColor: colors.primary, backgroundColor: tones.info.tint },
  content: {
    ...layout.row,
    flex: 1,
    alignItems: 'flex-start',
    padding: space.gap,
    paddingRight: 0,
  },
  words: { flex: 1, gap: 4 },
});
