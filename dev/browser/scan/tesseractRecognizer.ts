import type { RecognizedLine, TextRecognizer } from '@/interfaces/TextRecognizer';
import { createWorker, type Line, OEM, PSM } from 'tesseract.js';

// metro.config.js serves these paths from node_modules. The library's defaults are on a CDN.
const WORKER_OPTIONS = {
  workerPath: '/tesseract/worker.min.js',
  corePath: '/tesseract',
  langPath: '/tesseract',
  cacheMethod: 'none',
  // A failed job rejects its promise. Without a handler it is also thrown as an uncaught error.
  errorHandler: (): void => undefined,
};

const ENGINE_PARAMETERS = {
  tessedit_pageseg_mode: PSM.AUTO,
  // A Tesseract line can span columns, and then only its spacing separates the cells.
  preserve_interword_spaces: '1',
  // The engine otherwise writes its diagnostics to console.error.
  debug_file: '/dev/null',
};

function convertLine({ text, bbox }: Line): RecognizedLine {
  return {
    text: text.trim(),
    topLeft: { x: bbox.x0, y: bbox.y0 },
    topRight: { x: bbox.x1, y: bbox.y0 },
    bottomLeft: { x: bbox.x0, y: bbox.y1 },
  };
}

export const tesseractRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS);
    try {
      await worker.setParameters(ENGINE_PARAMETERS);
      const { data } = await worker.recognize(imageUri, { rotateAuto: true }, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines.map(convertLine));
    } finally {
      await worker.terminate();
    }
  },
};
