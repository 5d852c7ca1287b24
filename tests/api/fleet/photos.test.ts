import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { plainPicture } from '../../../dev/plain-picture';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addIssue, violationCodes } from '../../support/records';
import { newDepot } from './depot';

const server = await serverForThisFile();

let admin, manager, driver, vehicleId, issue;
beforeEach(async () => {
  ({ admin, manager, driver, vehicleId } = await newDepot(server));
  issue = await addIssue(driver, { vehicleId });
});

function uploadFile(bytes, person = driver) {
  const form = new FormData();
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return person.send('POST', `/issues/${issue.id}/photos`, form);
}

const upload = async (image, person) => uploadFile(await image.toBuffer(), person);
const reloadIssue = () => manager.get(`/issues/${issue.id}`);

async function pathOnceSaved(image) {
  return (await upload(image)).body.photoPaths[0];
}

async function metadataOnceSaved(image) {
  return sharp(await manager.get(await pathOnceSaved(image))).metadata();
}

describe('a saved photo', () => {
  it.each(['jpeg', 'png', 'webp'])('is a JPEG when it came as %s', async (format) => {
    const saved = await metadataOnceSaved(plainPicture().toFormat(format));

    expect(saved).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  });

  it('is resized from 8064×6048', async () => {
    const saved = await metadataOnceSaved(plainPicture({ width: 8064, height: 6048 }));

    expect(saved).toMatchObject({ width: 1600, height: 1200 });
  });

  it('has lost its location', async () => {
    const located = plainPicture().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' },
    });

    expect((await metadataOnceSaved(located)).exif).toBeUndefined();
  });

  it('is turned upright', async () => {
    const sideways = plainPicture({ width: 40, height: 30 }).withMetadata({ orientation: 6 });

    expect(await metadataOnceSaved(sideways)).toMatchObject({ width: 30, height: 40 });
  });
});

describe('an upload', () => {
  it.each([
    ['text', 'not a photo'],
    ['empty', ''],
    ['an SVG drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('that is %s is refused, and the report stays', async (_kind, content) => {
    const answer = await uploadFile(content);

    expect(violationCodes(answer)).toEqual(['not_an_image']);
    expect(await reloadIssue()).toEqual(issue);
  });

  it('that was cut short is refused', async () => {
    const whole = await plainPicture({ width: 800, height: 600 }).toBuffer();

    const answer = await uploadFile(whole.subarray(0, whole.length / 2));

    expect(violationCodes(answer)).toEqual(['not_an_image']);
  });

  it('of more than 10 MB is refused', async () => {
    const answer = await uploadFile(Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(answer.body.code).toBe('too_large');
  });

  it('of more than 64 megapixels is refused', async () => {
    const answer = await upload(plainPicture({ width: 8001, height: 8000 }));

    expect(violationCodes(answer)).toEqual(['too_many_pixels']);
  });

  it('with no file is told which field to use', async () => {
    const answer = await driver.send('POST', `/issues/${issue.id}/photos`, {});

    expect(answer.body.violations).toMatchObject([{ field: 'photo' }]);
  });

  it('that is sent twice at once takes one place', async () => {
    await Promise.all([upload(plainPicture()), upload(plainPicture())]);

    expect((await reloadIssue()).photoPaths).toHaveLength(1);
  });

  it('may arrive after the issue is resolved', async () => {
    await manager.post(`/issues/${issue.id}/status`, { status: 'resolved' });

    expect((await upload(plainPicture())).status).toBe(201);
  });

  it('to a colleague’s report is refused to a driver', async () => {
    const colleague = await newColleague(admin);

    expect((await upload(plainPicture(), colleague)).body.code).toBe('not_allowed');
  });
});

describe('a report with three photos', () => {
  beforeEach(async () => {
    for (const background of ['red', 'green', 'blue']) await upload(plainPicture({ background }));
  });

  it('refuses a fourth, and keeps the three', async () => {
    const answer = await upload(plainPicture({ background: 'black' }));

    expect(violationCodes(answer)).toEqual(['too_many_photos']);
    expect((await reloadIssue()).photoPaths).toHaveLength(3);
  });

  it('accepts a retry of the third', async () => {
    const answer = await upload(plainPicture({ background: 'blue' }));

    expect(answer.body.photoPaths).toHaveLength(3);
  });
});

describe('a photo’s address', () => {
  it('serves another driver while the issue is open', async () => {
    const path = await pathOnceSaved(plainPicture());
    const colleague = await newColleague(admin);

    expect((await colleague.send('GET', path)).status).toBe(200);
  });

  it('does not serve another driver once the issue is resolved', async () => {
    const path = await pathOnceSaved(plainPicture());
    const colleague = await newColleague(admin);

    await manager.post(`/issues/${issue.id}/status`, { status: 'resolved' });

    expect((await colleague.send('GET', path)).status).toBe(404);
  });

  it('does not serve another company', async () => {
    const path = await pathOnceSaved(plainPicture());
    const outsider = await newAdmin(server);

    expect((await outsider.send('GET', path)).status).toBe(404);
  });

  it('does not serve someone who is signed out', async () => {
    const path = await pathOnceSaved(plainPicture());

    expect((await new ApiClient(server.url).send('GET', path)).status).toBe(401);
  });
});
