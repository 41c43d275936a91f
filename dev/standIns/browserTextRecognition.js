import germanModel from '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz';
import englishModel from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import { Asset } from 'expo-asset';
import { OEM, createWorker } from 'tesseract.js';

async function fetchModel(asset) {
  const { body } = await fetch(Asset.fromModule(asset).uri);
  return new Response(body.pipeThrough(new DecompressionStream('gzip'))).blob();
}

/** Every path defaults to a public CDN, so each is set to a file of this build. */
async function startWorker() {
  const [german, english] = await Promise.all([germanModel, englishModel].map(fetchModel));
  const worker = await createWorker('deu', OEM.LSTM_ONLY, {
    workerPath: require.unstable_resolveWorker('./tesseractWorker'),
    workerBlobURL: false,
    // `langPath` must name a directory, but assets have hashed names: the appended file name becomes a URL fragment.
    langPath: `${URL.createObjectURL(german)}#`,
    cacheMethod: 'none',
  });
  await worker.FS('writeFile', ['eng.traineddata', new Uint8Array(await english.arrayBuffer())]);
  await worker.reinitialize('deu', OEM.LSTM_ONLY, { tessedit_load_sublangs: 'eng' });
  return worker;
}

/** Returns a function that recognises the lines of an image. The engine loads on its first call. */
export function createBrowserTextRecognition() {
  let worker = null;
  return async function recognizeLines(imageUri) {
    worker ??= await startWorker();
    const { data } = await worker.recognize(imageUri, { rotateAuto: true });
    return data.text.split('\n');
  };
}
