import type { ImportReport } from '@dutylane/domain/spreadsheets/import';
import { useEffect, useState } from 'react';
import { useAccountStores } from '../../context/account';
import type { Failure } from '../../services/http';
import { type ImportChoices, type ImportFile, previewImport } from '../../services/spreadsheets';

interface Preview {
  /** The latest report, which stays on screen while a newer one is on its way. */
  report?: ImportReport;
  failure?: Failure;
}

/** Asks the server what the import would do, each time that it is given new choices. */
export function useImportPreview(
  file: ImportFile,
  choices: ImportChoices,
): Preview & { isChecking: boolean } {
  const { send } = useAccountStores();
  const [latest, setLatest] = useState<Preview & { choices?: ImportChoices }>({});

  useEffect(() => {
    let isWanted = true;
    void send<ImportReport>(previewImport(file, choices)).then((reply) => {
      if (!isWanted) return;
      setLatest(({ report }) =>
        reply.ok ? { choices, report: reply.data } : { choices, report, failure: reply },
      );
    });
    return () => {
      isWanted = false;
    };
  }, [send, file, choices]);

  const isChecking = latest.choices !== choices;
  return { report: latest.report, failure: isChecking ? undefined : latest.failure, isChecking };
}
