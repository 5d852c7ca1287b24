import type { Issue } from '@dutylane/domain/fleet/issue';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Screen } from '../../components/frames/Screen';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { useIssuePhotos } from '../../hooks/fleet/useIssuePhotos';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';
import { colors } from '../../theme';

function Viewer({ issue, firstIndex }: { issue: Issue; firstIndex: number }): ReactElement {
  const photos = useIssuePhotos(issue);
  const [index, setIndex] = useState(firstIndex);
  const [failedIndex, setFailedIndex] = useState<number>();
  const next = photos.length > 1 && (
    <Button
      label="Next photo"
      look="secondary"
      onPress={() => setIndex((index + 1) % photos.length)}
    />
  );

  return (
    <Screen title={`Photo ${index + 1} of ${photos.length}`} footer={next}>
      {failedIndex === index ? (
        <EmptyState
          icon="image-outline"
          tone="warning"
          title="The photo could not be loaded"
          text="Photos need a connection."
          action={{ label: 'Retry', icon: 'refresh', onPress: () => setFailedIndex(undefined) }}
        />
      ) : (
        <Image
          alt={issue.description}
          source={photos[index]?.source}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.photo}
          onError={() => setFailedIndex(index)}
        />
      )}
    </Screen>
  );
}

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const { data: issue, failure } = useRead(issuesApi.issue(route.params.issueId));
  return issue ? (
    <Viewer issue={issue} firstIndex={route.params.index} />
  ) : (
    <NoDataScreen title="Photo" failure={failure} />
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: colors.text } });
