import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { Tap } from './Tap';

export function Card({
  onPress,
  children,
}: PropsWithChildren<{ onPress?: () => void }>): ReactElement {
  if (!onPress) return <View style={layout.card}>{children}</View>;
  return (
    <Tap style={layout.card} onPress={() => onPress()}>
      {children}
    </Tap>
  );
}
