const fs = require('node:fs');
const path = require('node:path');

// The worker selects the core build that the browser supports.
const FILE_PATHS = [
  require.resolve('tesseract.js/dist/worker.min.js'),
  require.resolve('tesseract.js-core/tesseract-core-lstm.wasm.js'),
  require.resolve('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
  require.resolve('tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js'),
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
];

/** Middleware that serves the files which tesseract.js loads at run time, under /tesseract/. */
function serveTesseractFiles(request, response, next) {
  const filePath = FILE_PATHS.find((file) => request.url === `/tesseract/${path.basename(file)}`);
  if (!filePath) return next();
  response.setHeader(
    'Content-Type',
    filePath.endsWith('.js') ? 'text/javascript' : 'application/gzip',
  );
  fs.createReadStream(filePath).pipe(response);
}

module.exports = { serveTesseractFiles };
