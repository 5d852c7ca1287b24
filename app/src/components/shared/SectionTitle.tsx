import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { Text } from './Text';

export function SectionTitle({ title, end }: { title: string; end?: ReactNode }): ReactElement {
  return (
    <View style={styles.title}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({ title: { ...layout.spread, marginTop: 4 } });
