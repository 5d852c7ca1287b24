import { BottomSheet } from '@dutylane/app/src/components/shared/BottomSheet';
import type { MomentPickerProps } from '@dutylane/app/src/device/device';
import { type ReactElement, useState } from 'react';

const INPUT_STYLE = { margin: 24, padding: 12, font: '20px system-ui' };

export function BrowserMomentPicker({
  mode,
  label,
  value,
  onClose,
}: MomentPickerProps): ReactElement {
  const [picked, setPicked] = useState(value);
  return (
    <BottomSheet
      title={label}
      onCancel={() => onClose(null)}
      onDone={() => onClose(picked || null)}
    >
      <input
        type={mode}
        aria-label={`Pick: ${label}`}
        style={INPUT_STYLE}
        value={picked}
        onChange={(event) => setPicked(event.target.value)}
      />
    </BottomSheet>
  );
}
