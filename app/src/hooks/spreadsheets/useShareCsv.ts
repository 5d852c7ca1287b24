import { useRuntime } from '../../context/runtime';

const BYTE_ORDER_MARK = '\ufeff';

/** Opens the share sheet on a CSV file, and gives whether that worked. */
export function useShareCsv(): (name: string, text: string) => Promise<boolean> {
  const { device, messages } = useRuntime();
  return async (name, text) => {
    // Downloading text drops its mark, and Excel garbles accents without one.
    const marked = text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
    try {
      await device.files.shareCsv(name, marked);
      return true;
    } catch {
      messages.sayFailed('The file could not be shared. Check that the phone has free space.');
      return false;
    }
  };
}
