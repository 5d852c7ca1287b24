import type { Violation } from '@dutylane/domain/api/problem';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import { Icon, type IconName } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';
import { borderFor, FieldFrame } from './FieldFrame';

interface Props {
  label: string;
  hint?: string;
  /** The chosen value, in words. */
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  violations: Violation[];
  onPress: () => void;
  /** Given for a field that may be left empty. */
  onClear?: () => void;
}

/** A field that opens a picker. */
export function FieldButton({
  label,
  hint,
  text,
  placeholder,
  icon = 'chevron-down',
  violations,
  onPress,
  onClear,
}: Props): ReactElement {
  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} violations={violations}>
      <View style={styles.row}>
        <Tap
          aria-label={label}
          aria-valuetext={text ?? placeholder}
          style={[styles.box, borderFor(violations)]}
          onPress={open}
        >
          <Text color={text ? colors.text : colors.secondary} numberOfLines={2} style={layout.fill}>
            {text ?? placeholder}
          </Text>
          <Icon name={icon} color={colors.label} />
        </Tap>
        {!!text && onClear && (
          <IconButton
            label={`Clear ${label}`}
            icon="close-circle"
            color={colors.secondary}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 0 },
  box: { ...layout.input, ...layout.row, flex: 1, gap: 4, paddingVertical: space.tight },
});
