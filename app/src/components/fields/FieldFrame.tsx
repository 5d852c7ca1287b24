import type { Violation } from '@dutylane/domain/api/problem';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, tones } from '../../theme';
import { Text } from '../shared/Text';

/** The border of an input: red for an error, and amber for what can be overridden. */
export function borderFor(violations: Violation[]): { borderColor: string } {
  if (violations.length === 0) return { borderColor: colors.border };
  return {
    borderColor: violations.every((each) => each.overridable) ? tones.warning.text : tones.bad.text,
  };
}

interface Props {
  label: string;
  hint?: string;
  /** Such as a count of characters. */
  aside?: string;
  violations: Violation[];
  children: ReactNode;
}

/** The label above a field, and its errors or its hint below. */
export function FieldFrame({ label, hint, aside, violations, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={layout.spread}>
        <Text variant="strong" color={colors.label}>
          {label}
        </Text>
        {!!aside && <Text variant="detail">{aside}</Text>}
      </View>
      {children}
      {violations.map(({ code, message, overridable }) => (
        <Text
          key={code}
          role="alert"
          variant="detail"
          color={tones[overridable ? 'warning' : 'bad'].text}
        >
          {overridable ? `Warning. ${message}` : message}
        </Text>
      ))}
      {!!hint && <Text variant="detail">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
