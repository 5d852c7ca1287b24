import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, layout, space, typography } from '../../theme';
import { borderFor, FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

interface Props extends FieldProps, TextInputProps {
  /** Makes it a text area that counts up to this many characters. Longer text is refused, never cut. */
  countTo?: number;
}

export function TextField({ name, label, hint, countTo, ...input }: Props): ReactElement {
  const { value, setValue, leave, violations } = useFormField<string>(name);
  const isArea = countTo !== undefined;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      aside={isArea ? `${value.length}/${countTo}` : undefined}
      violations={violations}
    >
      <TextInput
        aria-label={label}
        multiline={isArea}
        placeholderTextColor={colors.secondary}
        style={[styles.input, isArea && styles.area, borderFor(violations)]}
        value={value}
        onChangeText={setValue}
        onBlur={leave}
        {...input}
      />
    </FieldFrame>
  );
}

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }): ReactElement {
  return (
    <TextField
      {...field}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...layout.input, ...typography.body, color: colors.text },
  area: { minHeight: 96, paddingVertical: space.gap, textAlignVertical: 'top' },
});
