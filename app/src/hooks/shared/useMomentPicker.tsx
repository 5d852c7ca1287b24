import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../context/runtime';
import type { MomentPickerProps } from '../../device/device';

type Options = Omit<MomentPickerProps, 'onClose'> & { onPick: (value: string) => void };

/** The device's date or time picker. Render `picker`, and call `open` to show it. */
export function useMomentPicker({ onPick, ...props }: Options): {
  open: () => void;
  picker: ReactNode;
} {
  const { MomentPicker } = useRuntime().device;
  const [isOpen, setOpen] = useState(false);

  function close(picked: string | null): void {
    setOpen(false);
    if (picked) onPick(picked);
  }

  return {
    open: () => setOpen(true),
    picker: isOpen && <MomentPicker {...props} onClose={close} />,
  };
}
