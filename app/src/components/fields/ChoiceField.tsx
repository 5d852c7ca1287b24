import type { Violation } from '@dutylane/domain/api/problem';
import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, space, typography } from '../../theme';
import { BottomSheet } from '../shared/BottomSheet';
import { FieldButton } from './FieldButton';
import { borderFor, FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

export interface Option {
  value: string;
  label: string;
  detail?: string;
}

export function optionsFrom(names: Record<string, string>): Option[] {
  return Object.entries(names).map(([value, label]) => ({ value, label }));
}

interface ChoiceProps {
  label: string;
  hint?: string;
  options: Option[];
  /** Empty until something is chosen. */
  value: string;
  violations: Violation[];
  onChange: (value: string) => void;
}

const UNCHOSEN: Option = { value: '', label: 'Choose' };

function Items({ label, options, value, onChange }: ChoiceProps): ReactElement {
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      dropdownIconColor={colors.label}
      style={styles.picker}
      itemStyle={styles.item}
      selectedValue={value}
      onValueChange={onChange}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

function Dropdown(props: ChoiceProps): ReactElement {
  const { label, hint, options, value, violations } = props;
  const isChosen = options.some((option) => option.value === value);
  return (
    <FieldFrame label={label} hint={hint} violations={violations}>
      <View style={[styles.box, borderFor(violations)]}>
        <Items {...props} options={isChosen ? options : [UNCHOSEN, ...options]} />
      </View>
    </FieldFrame>
  );
}

/** On iOS the picker is a tall wheel, so it waits in a sheet. */
function Wheel(props: ChoiceProps): ReactElement {
  const { label, hint, options, value, violations, onChange } = props;
  const chosen = options.find((option) => option.value === value);
  const [turnedTo, setTurnedTo] = useState<string>();

  function choose(choice: string): void {
    setTurnedTo(undefined);
    onChange(choice);
  }

  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        text={chosen?.label}
        placeholder={UNCHOSEN.label}
        violations={violations}
        onPress={() => setTurnedTo((chosen ?? options[0])?.value)}
      />
      {turnedTo !== undefined && (
        <BottomSheet
          title={label}
          onCancel={() => setTurnedTo(undefined)}
          onDone={() => choose(turnedTo)}
        >
          <Items {...props} value={turnedTo} onChange={setTurnedTo} />
        </BottomSheet>
      )}
    </>
  );
}

/** One of a few options, in the platform's own picker. */
export const Choice = Platform.OS === 'ios' ? Wheel : Dropdown;

export function ChoiceField({ name, ...props }: FieldProps & { options: Option[] }): ReactElement {
  const { value, setValue, violations } = useFormField<string | null>(name);
  return (
    <Choice
      {...props}
      value={value ?? ''}
      violations={violations}
      onChange={(choice) => setValue(choice || null)}
    />
  );
}

const styles = StyleSheet.create({
  box: { ...layout.input, justifyContent: 'center', paddingHorizontal: space.tight },
  picker: {
    ...typography.body,
    minHeight: 50,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: 'transparent',
  },
  item: { color: colors.text },
});
