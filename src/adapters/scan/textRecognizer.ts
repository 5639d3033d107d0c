import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';

import type { RecognizedLine, TextRecognizer } from '@/interfaces/TextRecognizer';

const ORIGIN = { x: 0, y: 0 };

// ML Kit lists the corners clockwise from the top left. Android may omit them.
function convertLine({ text, cornerPoints }: TextLine): RecognizedLine {
  const [topLeft, topRight, , bottomLeft] = cornerPoints ?? [ORIGIN, ORIGIN, ORIGIN, ORIGIN];
  return { text, topLeft, topRight, bottomLeft };
}

export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    // The iOS module passes a missing image to ML Kit without a check.
    if (!new File(imageUri).exists) throw new Error('imageUri must name an existing file');
    return TextRecognition.recognize(imageUri).then(
      ({ blocks }) => blocks.flatMap((block) => block.lines.map(convertLine)),
      // The iOS module rejects an empty result with the same code as a failure.
      () => [],
    );
  },
};
