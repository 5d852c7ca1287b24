import type { ImportReport } from '@dutylane/domain/spreadsheets/import';
import { type ReactElement, useState } from 'react';
import { ImportPreview } from '../../components/spreadsheets/ImportPreview';
import { ImportResult } from '../../components/spreadsheets/ImportResult';
import { ImportStart } from '../../components/spreadsheets/ImportStart';
import type { ScreenProps } from '../../navigation/routes';
import type { ImportFile } from '../../services/spreadsheets';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { kind, vehicleId } = route.params;
  const [file, setFile] = useState<ImportFile>();
  const [result, setResult] = useState<ImportReport>();

  if (!file) return <ImportStart kind={kind} onPicked={setFile} />;
  if (result)
    return <ImportResult file={file} report={result} onDone={() => navigation.goBack()} />;
  return (
    <ImportPreview
      file={file}
      vehicleId={vehicleId}
      onChangeFile={() => setFile(undefined)}
      onImported={setResult}
    />
  );
}
