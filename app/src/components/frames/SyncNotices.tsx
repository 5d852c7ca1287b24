import { countOf } from '@dutylane/domain/text/count-of';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../context/runtime';
import { useUnsent } from '../../hooks/shared/useUnsent';
import { useStack } from '../../navigation/routes';
import { space } from '../../theme';
import { Notice } from '../shared/Notice';

/** Says on every screen when the app is offline, and on the tabs what has not reached the server. */
export function SyncNotices(): ReactElement | null {
  const navigation = useStack();
  const online = useOnline();
  const isTab = useRoute().name === 'Home';
  const unsent = useUnsent().filter(() => isTab);
  const refused = unsent.filter((entry) => entry.refusal);
  const urgent = unsent.find((entry) => entry.urgent);
  if (online && refused.length === 0 && !urgent) return null;

  const openList = (): void => navigation.navigate('NotSent');
  return (
    <View style={styles.notices}>
      {!online && (
        <Notice tone="warning" icon="cloud-offline" text="Offline – showing saved data" />
      )}
      {urgent && (
        <Notice
          tone="bad"
          icon="call"
          text={`Nobody has been told yet, so phone it in. ${urgent.label}`}
          onPress={openList}
        />
      )}
      {refused.length > 0 && (
        <Notice
          tone="bad"
          text={`Not sent: ${countOf(refused.length, 'entry', 'entries')}`}
          onPress={openList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.tight, paddingHorizontal: space.gutter, paddingTop: space.gap },
});
