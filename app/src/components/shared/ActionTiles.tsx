import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space, tones } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export type Tile = Required<Action> & { destructive?: boolean };

/** Entries that are false are left out. */
export function ActionTiles({ tiles }: { tiles: (Tile | false)[] }): ReactElement | null {
  const shown = tiles.filter((tile) => tile !== false);
  if (shown.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {shown.map(({ label, icon, destructive, onPress }) => (
        <Tap
          key={label}
          style={[styles.tile, shown.length === 4 && styles.half]}
          onPress={() => onPress()}
        >
          <Icon name={icon} size={22} color={destructive ? tones.bad.text : colors.primary} />
          <Text variant="chip" centered>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { ...layout.wrap, gap: space.gap },
  tile: {
    ...layout.card,
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: space.gap,
  },
  half: { flexBasis: '40%' },
});
