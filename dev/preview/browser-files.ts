import type { Files, Photos } from '@dutylane/app/src/device/device';

/** Photos wait in localStorage, which is small, so the preview shrinks them further than a phone does. */
const PHOTO_WIDTH = 800;
const PHOTO_PREFIX = 'photo:';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function keepResized(file: File, accountId: string): Promise<string> {
  const image = await createImageBitmap(file, { resizeWidth: PHOTO_WIDTH });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const name = `${PHOTO_PREFIX}${accountId}/${crypto.randomUUID()}`;
  localStorage.setItem(name, canvas.toDataURL('image/jpeg', 0.7));
  return name;
}

export const photos: Photos = {
  async pick(_source, limit, accountId) {
    const chosen = await chooseFiles('image/*', limit > 1);
    return Promise.all(chosen.slice(0, limit).map((file) => keepResized(file, accountId)));
  },
  uriOf: (name) => localStorage.getItem(name) ?? '',
  async formPart(name) {
    const dataUrl = localStorage.getItem(name);
    return dataUrl ? (await fetch(dataUrl)).blob() : null;
  },
  remove: (name) => localStorage.removeItem(name),
  namesKeptFor: (accountId) =>
    Object.keys(localStorage).filter((key) => key.startsWith(PHOTO_PREFIX + accountId)),
};

export const files: Files = {
  async pickCsv() {
    const [file] = await chooseFiles('.csv,text/*', false);
    return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
  },
  shareCsv(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    return Promise.resolve(
      Object.assign(document.createElement('a'), { href, download: name }).click(),
    );
  },
  // A download leaves no copy with the page.
  forgetShared: () => undefined,
};
