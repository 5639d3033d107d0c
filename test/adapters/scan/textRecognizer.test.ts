import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';

import { textRecognizer } from '@/adapters/scan/textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const recognizeMock = jest.mocked(TextRecognition.recognize);
const imageFile = new File(Paths.cache, 'photo.jpg');

function createBlock(text: string, cornerPoints?) {
  const line = { text, cornerPoints, elements: [], recognizedLanguages: [] };
  return { text, lines: [line], recognizedLanguages: [] };
}

beforeAll(() => imageFile.create());

test('names the clockwise corner points of a line', async () => {
  const cornerPoints = [
    { x: 10, y: 20 },
    { x: 90, y: 22 },
    { x: 89, y: 42 },
    { x: 9, y: 40 },
  ];
  recognizeMock.mockResolvedValue({ text: 'IBAN', blocks: [createBlock('IBAN', cornerPoints)] });

  const lines = await textRecognizer.recognizeLines(imageFile.uri);

  expect(lines).toEqual([
    {
      text: 'IBAN',
      topLeft: { x: 10, y: 20 },
      topRight: { x: 90, y: 22 },
      bottomLeft: { x: 9, y: 40 },
    },
  ]);
});

test('keeps lines without corner points', async () => {
  const blocks = [createBlock('first'), createBlock('second')];
  recognizeMock.mockResolvedValue({ text: 'first\nsecond', blocks });

  const lines = await textRecognizer.recognizeLines(imageFile.uri);

  expect(lines.map(({ text }) => text)).toEqual(['first', 'second']);
});

test('reads the rejection of an empty result on iOS as no lines', async () => {
  recognizeMock.mockRejectedValue(new Error('Text recognition failed'));

  expect(await textRecognizer.recognizeLines(imageFile.uri)).toEqual([]);
});

test('rejects a missing file', async () => {
  const { uri } = new File(Paths.cache, 'missing.jpg');

  await expect(textRecognizer.recognizeLines(uri)).rejects.toThrow('existing file');
});
