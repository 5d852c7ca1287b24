import { spacedCode } from '@dutylane/domain/accounts/typed-code';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Card } from '../shared/Card';
import { type Status, StatusChips } from '../shared/StatusChip';
import { Text } from '../shared/Text';

/** A code, large enough to read out or to show across a desk. */
export function CodeCard({
  title,
  code,
  status,
  help,
}: {
  title: string;
  code: string;
  status?: Status;
  help: string;
}): ReactElement {
  return (
    <Card>
      <Text variant="strong" centered>
        {title}
      </Text>
      <Text
        selectable
        aria-label={[...code].join(' ')}
        variant="title"
        color={colors.deep}
        centered
        style={styles.code}
      >
        {spacedCode(code)}
      </Text>
      <StatusChips statuses={[status]} centered />
      <Text variant="detail" centered>
        {help}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { paddingVertical: space.tight, letterSpacing: 3 } });
