import { expect, it } from 'vitest';
import { createFakeCameraServices } from '../../../test/fakes/cameraServices';

it.each([
  [true, ['Maren Kolb']],
  [false, 'RECOGNITION_FAILED'],
])('leaves no photo in a file or in memory when isModelDownloaded is %s', async (isModelDownloaded, expectedResult) => {
  const { camera, cardReader } = createFakeCameraServices();
  Object.assign(camera, { isModelDownloaded, textBlocks: ['Maren Kolb'] });
  const result = await cardReader.readPhotoText(camera.writePhoto('Camera').uri).catch(({ code }) => code);
  expect([result, camera.photoUris.size, camera.sharedObjectCount]).toEqual([expectedResult, 0, 0]);
});
