import './native-modules.fixtures';
import { randomUUID } from 'node:crypto';
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { photos } from './photos';

const picker = requireNativeModule('ExponentImagePicker');

const SMALL = { width: 800, height: 600 };

/** A photo's file holds its description as JSON, in place of pixels. */
function photoFile(description) {
  const file = new File(Paths.cache, randomUUID());
  file.write(JSON.stringify(description));
  return { uri: file.uri };
}

const describedAt = (uri) => JSON.parse(new File(uri).textSync());

function offer(...descriptions) {
  const assets = descriptions.map((each) => ({ ...photoFile(each), width: 0, height: 0 }));
  picker.launchCameraAsync = async () => ({ canceled: false, assets });
  picker.launchImageLibraryAsync = async () => ({ canceled: false, assets });
}

const unreleased = new Set();

function nativeObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

requireNativeModule('ExpoCrypto').randomUUID = randomUUID;
requireNativeModule('ExpoImageManipulator').manipulate = (uri) => {
  let { width, height } = describedAt(uri);
  return nativeObject({
    resize(to) {
      const scale = to.width ? to.width / width : to.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    async renderAsync() {
      const size = { width, height };
      const saveAsync = async ({ format }) => photoFile({ ...size, format });
      return nativeObject({ ...size, saveAsync });
    },
  });
};

let accountId;
beforeEach(() => {
  accountId = randomUUID();
  picker.requestCameraPermissionsAsync = async () => ({ granted: true });
});

async function takePhoto(description = SMALL) {
  offer(description);
  const [name] = await photos.pick('camera', 1, accountId);
  return name;
}

describe('a picked photo', () => {
  it('shrinks from 8064×6048 to 1600×1200 before it can be uploaded', async () => {
    const name = await takePhoto({ width: 8064, height: 6048 });

    const { uri } = await photos.formPart(name);

    expect(describedAt(uri)).toMatchObject({ width: 1600, height: 1200 });
  });

  it('shrinks by its height when it is upright', async () => {
    const name = await takePhoto({ width: 6048, height: 8064 });

    expect(describedAt(photos.uriOf(name))).toMatchObject({ width: 1200, height: 1600 });
  });

  it('becomes a JPEG with no location even when it is small', async () => {
    const name = await takePhoto({ ...SMALL, format: 'heic', location: '41.88, -87.63' });

    expect(describedAt(photos.uriOf(name))).toEqual({ ...SMALL, format: 'jpeg' });
  });

  it('waits among the documents, which the system never empties', async () => {
    const name = await takePhoto();

    expect(photos.uriOf(name)).toContain(Paths.document.uri);
  });

  it('leaves no decoded image in memory', async () => {
    await takePhoto();

    expect(unreleased.size).toBe(0);
  });
});

describe('picking', () => {
  it('takes no more than the limit', async () => {
    offer(SMALL, SMALL, SMALL);

    expect(await photos.pick('library', 2, accountId)).toHaveLength(2);
  });

  it('gives nothing when the person backs out', async () => {
    picker.launchImageLibraryAsync = async () => ({ canceled: true, assets: null });

    expect(await photos.pick('library', 3, accountId)).toEqual([]);
  });

  it('says so when the camera is denied', async () => {
    picker.requestCameraPermissionsAsync = async () => ({ granted: false });

    expect(await photos.pick('camera', 3, accountId)).toBe('denied');
  });

  it('still opens the library when the camera is denied', async () => {
    picker.requestCameraPermissionsAsync = async () => ({ granted: false });
    offer(SMALL);

    expect(await photos.pick('library', 3, accountId)).toHaveLength(1);
  });
});

describe('a kept photo', () => {
  it('is described as React Native’s FormData needs', async () => {
    const name = await takePhoto();

    expect(await photos.formPart(name)).toEqual({
      uri: photos.uriOf(name),
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('has no form part once its file is gone', async () => {
    const name = await takePhoto();

    photos.remove(name);

    expect(await photos.formPart(name)).toBeNull();
  });

  it('can be removed twice', async () => {
    const name = await takePhoto();

    photos.remove(name);

    expect(() => photos.remove(name)).not.toThrow();
  });

  it('is listed for its account', async () => {
    const name = await takePhoto();

    expect(photos.namesKeptFor(accountId)).toEqual([name]);
  });

  it('is not listed for another account', async () => {
    await takePhoto();

    expect(photos.namesKeptFor(randomUUID())).toEqual([]);
  });
});
