import { PHOTO_EDGE } from '@dutylane/domain/fleet/issue';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Photos, PhotoSource } from './device';

/** The system may empty the cache folder, so photos wait among the documents. */
function folderOf(accountId: string): Directory {
  return new Directory(Paths.document, 'photos', accountId);
}

function fileOf(name: string): File {
  return new File(Paths.document, 'photos', name);
}

/** The system's photo picker needs no permission. Only the camera does. */
async function choose(
  source: PhotoSource,
  limit: number,
): Promise<ImagePicker.ImagePickerResult | 'denied'> {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync() : 'denied';
}

/** Always re-encodes, even a small photo, because that is what drops its location. */
async function resized(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may give a size of 0, so the decoded photo is measured instead.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > PHOTO_EDGE) {
    context.resize(width > height ? { width: PHOTO_EDGE } : { height: PHOTO_EDGE });
  }
  const result = await context.renderAsync();
  const saved = await result.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });

  // Otherwise their pixels stay in memory until the next garbage collection.
  for (const native of [context, original, result]) native.release();
  return new File(saved.uri);
}

async function keep(photo: File, accountId: string): Promise<string> {
  const name = `${accountId}/${randomUUID()}.jpg`;
  folderOf(accountId).create({ intermediates: true, idempotent: true });
  await photo.move(fileOf(name));
  return name;
}

export const photos: Photos = {
  async pick(source, limit, accountId) {
    const chosen = await choose(source, limit);
    if (chosen === 'denied') return chosen;
    const names: string[] = [];
    // One at a time: a full-size photo takes hundreds of megabytes while it is decoded.
    for (const asset of chosen.assets?.slice(0, limit) ?? []) {
      names.push(await keep(await resized(asset.uri), accountId));
    }
    return names;
  },

  uriOf: (name) => fileOf(name).uri,

  formPart(name) {
    const { exists, uri } = fileOf(name);
    // React Native's FormData streams a file from a description like this one.
    const part = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
    return Promise.resolve(exists ? part : null);
  },

  remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },

  namesKeptFor(accountId) {
    const folder = folderOf(accountId);
    return folder.exists ? folder.list().map((file) => `${accountId}/${file.name}`) : [];
  },
};
