import { PNG } from 'pngjs';

/** Returns a square PNG file in which every channel of every pixel is `channelValue`. */
export function createPngImage(channelValue = 200) {
  const image = new PNG({ width: 32, height: 32 });
  image.data.fill(channelValue);
  return PNG.sync.write(image);
}
