import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons only decorate: the text or the label beside one says the same. */
export function Icon({
  name,
  size = 20,
  color = colors.primary,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
