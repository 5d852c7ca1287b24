import { type ImportKind, MAX_FILE_BYTES } from '@dutylane/domain/spreadsheets/import';
import { useRuntime } from '../../context/runtime';
import type { ImportFile } from '../../services/spreadsheets';

/** Opens the phone's file picker. A file that is too large is refused before it is read. */
export function usePickFile(kind: ImportKind, onPicked: (file: ImportFile) => void): () => void {
  const { device, messages } = useRuntime();

  async function pick(): Promise<void> {
    const picked = await device.files.pickCsv();
    if (!picked) return;
    if (picked.size > MAX_FILE_BYTES) {
      messages.sayFailed(`${picked.name} is over 10 MB. Split it into smaller files.`);
    } else {
      onPicked({ kind, name: picked.name, bytes: await picked.read() });
    }
  }

  return () => {
    pick().catch(() =>
      messages.sayFailed('That file could not be opened. Save it to this phone first.'),
    );
  };
}
