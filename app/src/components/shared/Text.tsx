import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props): ReactElement {
  const isLargeAlready = variant === 'title' || variant === 'figure';
  return (
    <NativeText
      maxFontSizeMultiplier={isLargeAlready ? 1.3 : 2}
      style={[
        styles.text,
        typography[variant],
        color !== undefined && { color },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
  centered: { textAlign: 'center' },
});
