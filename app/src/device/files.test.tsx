import './native-modules.fixtures';
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { files } from './files';

const picker = requireNativeModule('ExpoDocumentPicker');
const sharing = requireNativeModule('ExpoSharing');

const sharedFile = () => new File(sharing.shareAsync.mock.lastCall[0]);

function offer(name, bytes) {
  const copy = new File(Paths.cache, 'picked');
  copy.write(Uint8Array.from(bytes));
  picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
}

describe('picking a CSV file', () => {
  it('gives its name and size', async () => {
    offer('drivers.csv', [0x61, 0x2c, 0x62]);

    expect(await files.pickCsv()).toMatchObject({ name: 'drivers.csv', size: 3 });
  });

  it('reads bytes that are not UTF-8 unchanged', async () => {
    const latin1 = [0x4a, 0x6f, 0x73, 0xe9];
    offer('drivers.csv', latin1);

    const picked = await files.pickCsv();

    expect([...new Uint8Array(await picked.read())]).toEqual(latin1);
  });

  it('gives null when the person backs out', async () => {
    picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickCsv()).toBeNull();
  });
});

describe('a shared CSV file', () => {
  it('has the given name', async () => {
    await files.shareCsv('hours.csv', 'Name');

    expect(sharedFile().name).toBe('hours.csv');
  });

  it('is UTF-8 and keeps its byte-order mark', async () => {
    await files.shareCsv('hours.csv', '\ufeffé');

    expect([...(await sharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  it('is deleted when the app forgets what it shared', async () => {
    await files.shareCsv('hours.csv', 'Name');

    files.forgetShared();

    expect(sharedFile().exists).toBe(false);
  });

  it('replaces an earlier one of the same name', async () => {
    await files.shareCsv('hours.csv', 'The earlier export');

    await files.shareCsv('hours.csv', 'The later');

    expect(await sharedFile().text()).toBe('The later');
  });
});
