import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A status is always told in words and an icon, never by its colour alone. */
export interface Status {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const QUEUED: Status = { label: 'Queued', tone: 'warning', icon: 'cloud-upload' };

export function StatusChip({ label, tone, icon }: Status): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={14} color={tones[tone].text} />
      <Text variant="chip" color={tones[tone].text} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** Entries that are false or missing are left out. */
export type Statuses = (Status | false | undefined)[];

export function StatusChips({
  statuses,
  centered,
}: {
  statuses: Statuses;
  centered?: boolean;
}): ReactElement | null {
  const shown = statuses.filter((status) => !!status);
  if (shown.length === 0) return null;
  return (
    <View style={[layout.wrap, centered && styles.centered]}>
      {shown.map((status) => (
        <StatusChip key={status.label} {...status} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
  centered: { justifyContent: 'center' },
});
