import type { PhotoPicker } from '@/interfaces/PhotoPicker';
import type { TemporaryPhoto } from '@/interfaces/TemporaryPhoto';
import type { RecognizedLine, TextRecognizer } from '@/interfaces/TextRecognizer';

import { createFakeCamera, type FakeCamera } from './createFakeCamera';

interface FakePhotoPicker extends PhotoPicker {
  /** Sets what the user does in the picker. Null is a cancellation, which is the default. */
  setChooser: (chooseImageUri: () => Promise<string | null>) => void;
}

interface FakeTextRecognizer extends TextRecognizer {
  /** Sets the text of every photo. The default is no text. */
  setReader: (readText: () => Promise<string>) => void;
}

export interface ScanFakes {
  camera: FakeCamera;
  photoPicker: FakePhotoPicker;
  textRecognizer: FakeTextRecognizer;
  /** The photos that the app has received and not deleted. */
  cachedPhotos: Set<TemporaryPhoto>;
}

function createLine(text: string, rowIndex: number): RecognizedLine {
  return {
    text,
    topLeft: { x: 0, y: rowIndex },
    topRight: { x: text.length, y: rowIndex },
    bottomLeft: { x: 0, y: rowIndex + 1 },
  };
}

/** The fakes that share one cache directory of photos. */
export function createScanFakes(): ScanFakes {
  const cachedPhotos = new Set<TemporaryPhoto>();
  let chooseImageUri = async (): Promise<string | null> => null;
  let readText = async (): Promise<string> => '';

  function createPhoto(uri: string): TemporaryPhoto {
    const photo: TemporaryPhoto = { uri, deleteFile: () => void cachedPhotos.delete(photo) };
    cachedPhotos.add(photo);
    return photo;
  }

  return {
    cachedPhotos,
    camera: createFakeCamera(createPhoto),
    photoPicker: {
      setChooser(nextChooser) {
        chooseImageUri = nextChooser;
      },
      async pickPhoto() {
        const imageUri = await chooseImageUri();
        return imageUri === null ? null : createPhoto(imageUri);
      },
    },
    textRecognizer: {
      setReader(nextReader) {
        readText = nextReader;
      },
      async recognizeLines(imageUri) {
        const text = await readText();
        if (![...cachedPhotos].some(({ uri }) => uri === imageUri)) {
          throw new Error(`imageUri must name an existing file, received ${imageUri}`);
        }
        return text.split('\n').map(createLine);
      },
    },
  };
}
