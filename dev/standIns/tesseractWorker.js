// The entry of the recognition worker. With the engine already defined, tesseract.js does not fetch one.
globalThis.TesseractCore = require('tesseract.js-core/tesseract-core-simd-lstm.wasm.js');
require('tesseract.js/dist/worker.min.js');
