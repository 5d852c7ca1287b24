import type { ImportKind } from '@dutylane/domain/spreadsheets/import';
import { SAMPLE_FILES } from '@dutylane/domain/spreadsheets/samples';
import type { ReactElement } from 'react';
import { usePickFile } from '../../hooks/spreadsheets/usePickFile';
import { useShareCsv } from '../../hooks/spreadsheets/useShareCsv';
import type { ImportFile } from '../../services/spreadsheets';
import { OnlineButton } from '../frames/OnlineButton';
import { Screen } from '../frames/Screen';
import { Scroll } from '../frames/Scroll';
import { Card } from '../shared/Card';
import { InfoRow } from '../shared/InfoRow';
import { Notice } from '../shared/Notice';
import { RecordCard } from '../shared/RecordCard';
import { Text } from '../shared/Text';
import { IMPORT_WORDS } from './import-words';

interface Props {
  kind: ImportKind;
  onPicked: (file: ImportFile) => void;
}

export function ImportStart({ kind, onPicked }: Props): ReactElement {
  const pickFile = usePickFile(kind, onPicked);
  const shareCsv = useShareCsv();
  const { title, needed, optional, onRepeats } = IMPORT_WORDS[kind];
  return (
    <Screen
      title={title}
      footer={
        <OnlineButton
          what="Importing"
          label="Choose a file"
          icon="folder-open"
          onPress={pickFile}
        />
      }
    >
      <Scroll>
        <Card>
          <Text role="heading" variant="heading">
            Bring your spreadsheet
          </Text>
          <Text>Save it as “CSV UTF-8”. You see a preview before anything is saved.</Text>
          <InfoRow icon="checkmark-circle" label="It needs" value={needed} />
          <InfoRow icon="add-circle" label="It can also have" value={optional} />
        </Card>
        <Notice text={onRepeats} />
        <RecordCard
          icon="document-text"
          title="Get a sample file"
          detail="Replace its rows with your own."
          onPress={() => void shareCsv(`sample-${kind}.csv`, SAMPLE_FILES[kind])}
        />
      </Scroll>
    </Screen>
  );
}
