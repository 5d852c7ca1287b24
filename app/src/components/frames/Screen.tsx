import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../../navigation/routes';
import { colors, layout, space } from '../../theme';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';
import { SyncNotices } from './SyncNotices';

interface Props {
  title: string;
  headerEnd?: ReactNode;
  /** The main action, which stays within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of a screen that opens over the tabs. */
export function Screen({ title, headerEnd, footer, onBack, children }: Props): ReactElement {
  const navigation = useStack();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.page}
    >
      <StatusBar style="dark" />
      <View style={[styles.header, { paddingTop: insets.top + space.tight }]}>
        <IconButton
          label="Back"
          icon="chevron-back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={layout.fill}
        >
          {title}
        </Text>
        {headerEnd}
      </View>
      <SyncNotices />
      <View style={[layout.fill, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.gap }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...layout.row,
    gap: 4,
    paddingLeft: space.tight,
    paddingRight: space.gutter,
    paddingBottom: space.tight,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footer: {
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
