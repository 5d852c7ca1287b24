import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, space } from '../../theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  onCancel: () => void;
  onDone: () => void;
  children: ReactNode;
}

/** Holds one of iOS's pickers, which have no dialog of their own. */
export function BottomSheet({ title, onCancel, onDone, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.scrim} onPress={onCancel} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <TextButton label="Cancel" onPress={onCancel} />
          <Text role="heading" variant="strong" centered style={layout.fill}>
            {title}
          </Text>
          <TextButton label="Done" onPress={onDone} />
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  bar: { ...layout.row, paddingHorizontal: space.gutter, paddingTop: space.tight },
});
