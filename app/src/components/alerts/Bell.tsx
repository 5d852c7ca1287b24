import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../hooks/shared/useRead';
import { useStack } from '../../navigation/routes';
import { alerts } from '../../services/alerts';
import { colors, tones } from '../../theme';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';

export function Bell({ color }: { color: string }): ReactElement {
  const navigation = useStack();
  const unread = useRead(alerts).data?.unreadCount ?? 0;
  return (
    <Tap
      aria-label={unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'}
      style={styles.bell}
      onPress={() => navigation.navigate('Alerts')}
    >
      <Icon name="notifications-outline" size={26} color={color} />
      {unread > 0 && (
        <View style={styles.count}>
          <Text variant="chip" color={colors.onPrimary} maxFontSizeMultiplier={1.2}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  bell: { alignItems: 'center' },
  count: {
    position: 'absolute',
    top: 0,
    right: -2,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    borderRadius: 10,
    backgroundColor: tones.bad.text,
  },
});
