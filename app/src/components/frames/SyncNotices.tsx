import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../context/runtime';
import { useSaved } from '../../hooks/shared/useRead';
import { useUnsent } from '../../hooks/shared/useUnsent';
import { useStack } from '../../navigation/routes';
import { alerts } from '../../services/alerts';
import { isPassing } from '../../services/http';
import { space } from '../../theme';
import { Notice } from '../shared/Notice';

/** Alerts are asked for twice a minute behind every screen, so their failure tells of a server in trouble. */
function useStaleDataNotice(): string | undefined {
  const online = useOnline();
  const { failure } = useSaved(alerts);
  if (!online) return 'Offline – showing saved data';
  return failure?.status && isPassing(failure)
    ? 'The server has a problem – showing saved data'
    : undefined;
}

/** Says when the data may be out of date. The tabs also say what has not reached the server. */
export function SyncNotices({ withUnsent }: { withUnsent?: boolean }): ReactElement | null {
  const navigation = useStack();
  const staleData = useStaleDataNotice();
  const unsent = useUnsent();
  const refused = withUnsent ? unsent.filter((entry) => entry.refusal) : [];
  const urgent = withUnsent ? unsent.filter((entry) => entry.urgent) : [];
  if (!staleData && refused.length === 0 && urgent.length === 0) return null;

  const openList = (): void => navigation.navigate('NotSent');
  const urgentLabels = urgent.map((entry) => entry.label).join('; ');
  return (
    <View style={styles.notices}>
      {!!staleData && <Notice tone="warning" icon="cloud-offline" text={staleData} />}
      {urgent.length > 0 && (
        <Notice
          tone="bad"
          icon="call"
          text={`Nobody has been told yet, so phone it in. ${urgentLabels}`}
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
