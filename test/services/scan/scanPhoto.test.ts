import { scanPhoto } from '@/services/scan/scanPhoto';
import { createScanFakes } from '@dev/fakes/createScanFakes';

async function scanPickedPhoto(readText: () => Promise<string>) {
  const { photoPicker, textRecognizer, cachedPhotos } = createScanFakes();
  photoPicker.setChooser(async () => 'file:///cache/ImagePicker/photo.jpg');
  textRecognizer.setReader(readText);
  return { result: await scanPhoto(photoPicker.pickPhoto, textRecognizer), cachedPhotos };
}

describe.each([
  ['finds text', async () => 'Harbour Bank', 'success'],
  ['finds nothing', async () => '', 'noText'],
  ['finds only punctuation', async () => '— .\n|', 'noText'],
  ['rejects', () => Promise.reject(new Error('recognition failed')), 'failed'],
])('when recognition %s', (_, readText, expectedStatus) => {
  test(`the status is ${expectedStatus}`, async () => {
    const { result } = await scanPickedPhoto(readText);

    expect(result.status).toBe(expectedStatus);
  });

  test('the photo is deleted', async () => {
    const { cachedPhotos } = await scanPickedPhoto(readText);

    expect(cachedPhotos.size).toBe(0);
  });
});

test('reports a cancelled picker', async () => {
  const { photoPicker, textRecognizer } = createScanFakes();

  const result = await scanPhoto(photoPicker.pickPhoto, textRecognizer);

  expect(result).toEqual({ status: 'cancelled' });
});
