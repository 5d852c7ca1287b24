import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../theme';
import { Icon, type IconName } from '../shared/Icon';
import { Tap } from '../shared/Tap';

interface Props {
  source: ImageSource;
  label: string;
  badge?: IconName;
  onPress: () => void;
}

/** Photos are kept in memory only, so none is left on a shared phone after sign-out. */
export function Thumbnail({ source, label, badge, onPress }: Props): ReactElement {
  return (
    <Tap aria-label={label} style={styles.frame} onPress={onPress}>
      <Icon name="image-outline" size={28} color={colors.secondary} />
      <Image source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge} size={18} color={colors.text} />
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '31%',
    aspectRatio: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: tones.neutral.tint,
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: 13,
    backgroundColor: colors.card,
  },
});
