import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '../../theme';
import { type Action, Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: Action;
  otherAction?: Action;
}

export const NOTHING_FOUND: EmptyStateProps = {
  icon: 'search',
  title: 'Nothing found',
  text: 'Try fewer or other words.',
};

export function EmptyState({
  icon,
  tone,
  title,
  text,
  action,
  otherAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={120} round />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text color={colors.secondary} centered>
        {text}
      </Text>
      {action && <Button {...action} />}
      {otherAction && <TextButton {...otherAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingHorizontal: space.tight,
    paddingVertical: 32,
  },
});
