import type { FilePicker } from '@/interfaces/FilePicker';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeFilePicker extends FilePicker {
  /** Sets what the user does in the picker. Null is a cancellation, which is the default. */
  setChooser: (chooseFile: () => Promise<ChosenFile | null>) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let chooseFile = async (): Promise<ChosenFile | null> => null;
  return {
    setChooser(nextChooser) {
      chooseFile = nextChooser;
    },
    async pickFile(maxByteCount) {
      const file = await chooseFile();
      if (!file) return { status: 'cancelled' };
      return file.bytes.length > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'success', ...file };
    },
  };
}
