import type { ImportReport } from '@dutylane/domain/spreadsheets/import';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, type Tone, tones } from '../../theme';
import { Text } from '../shared/Text';

function Count({ count, label, tone }: { count: number; label: string; tone: Tone }): ReactElement {
  const { text, tint } = tones[count > 0 ? tone : 'neutral'];
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      style={[styles.count, { backgroundColor: tint }]}
    >
      <Text variant="heading" color={text}>
        {count.toLocaleString('en-US')}
      </Text>
      <Text variant="link" color={text}>
        {label}
      </Text>
    </View>
  );
}

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  return (
    <View style={layout.wrap}>
      <Count count={report.created} label="New" tone="good" />
      <Count count={report.updated} label="Changed" tone="info" />
      <Count count={report.unchanged} label="Already here" tone="neutral" />
      <Count count={report.leftOut} label="Left out" tone="bad" />
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.tile,
  },
});
