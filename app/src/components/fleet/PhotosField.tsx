import { MAX_PHOTOS } from '@dutylane/domain/fleet/issue';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import type { PhotoSource } from '../../device/device';
import { layout } from '../../theme';
import { FieldFrame } from '../fields/FieldFrame';
import { useFormField } from '../fields/useFormField';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { Thumbnail } from './Thumbnail';

const DENIED_HINTS: Record<PhotoSource, string> = {
  camera: 'Camera access is off. Allow it in Settings, or send the report without photos.',
  library: 'Photo access is off. Allow it in Settings, or send the report without photos.',
};
const FAILED_HINT = 'That photo could not be added. Try again, or send the report without it.';

interface Props {
  /** The source whose photos are still being resized. The form waits for them. */
  pickingFrom: PhotoSource | undefined;
  onPickingChange: (source: PhotoSource | undefined) => void;
}

export function PhotosField({ pickingFrom, onPickingChange }: Props): ReactElement {
  const { photos } = useRuntime().device;
  const { accountId } = useAccountStores();
  const { value: names, setValue } = useFormField<string[]>('photos');
  const [hint, setHint] = useState<string>();

  async function pick(source: PhotoSource): Promise<void> {
    onPickingChange(source);
    try {
      const picked = await photos.pick(source, MAX_PHOTOS - names.length, accountId);
      setHint(picked === 'denied' ? DENIED_HINTS[source] : undefined);
      if (picked !== 'denied') setValue([...names, ...picked]);
    } catch {
      setHint(FAILED_HINT);
    }
    onPickingChange(undefined);
  }

  return (
    <FieldFrame label={`Photos, up to ${MAX_PHOTOS}`} violations={[]}>
      {names.length > 0 && (
        <View style={layout.wrap}>
          {names.map((name, index) => (
            <Thumbnail
              key={name}
              source={{ uri: photos.uriOf(name) }}
              label={`Remove photo ${index + 1}`}
              badge="close"
              onPress={() => setValue(names.filter((other) => other !== name))}
            />
          ))}
        </View>
      )}
      {names.length < MAX_PHOTOS && (
        <View style={layout.row}>
          <Button
            grow
            label="Camera"
            icon="camera"
            look="secondary"
            busy={pickingFrom === 'camera'}
            disabled={!!pickingFrom}
            onPress={() => void pick('camera')}
          />
          <Button
            grow
            label="Library"
            icon="images"
            look="secondary"
            busy={pickingFrom === 'library'}
            disabled={!!pickingFrom}
            onPress={() => void pick('library')}
          />
        </View>
      )}
      {!!hint && <Notice tone="warning" text={hint} />}
    </FieldFrame>
  );
}
