import { RoadlarkError } from '@roadlark/protocol';

// The cache directories into which expo-camera and expo-image-manipulator write.
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImageManipulator'];

function deleteEntry(entry) {
  try {
    entry.delete();
  } catch {
    // The entry is missing or in use; `deletePhotos` runs again at the next launch.
  }
}

export function createCardReader({
  TextExtractor,
  ImageManipulator,
  Localization,
  FileSystem: { Directory, File, Paths },
}) {
  /** Returns the recognised lines (iOS) or blocks (Android). The photo is deleted whatever the outcome. */
  async function readPhotoText(photoUri) {
    const uris = [photoUri];
    let context;
    let image;
    try {
      // The camera stores rotation only as metadata, which recognition on iOS ignores. Re-encoding applies it.
      context = ImageManipulator.manipulate(photoUri);
      image = await context.renderAsync();
      const { uri } = await image.saveAsync();
      uris.push(uri);
      // The extractor strips the scheme without decoding the path.
      return await TextExtractor.extractTextFromImage(decodeURIComponent(uri));
    } catch (error) {
      throw new RoadlarkError('RECOGNITION_FAILED', `text recognition failed: ${error.message}`);
    } finally {
      for (const uri of uris) deleteEntry(new File(uri));
      // Both hold the decoded photo in native memory until they are released or collected.
      image?.release();
      context?.release();
    }
  }

  function deletePhotos() {
    for (const name of PHOTO_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
  }

  return { readPhotoText, deletePhotos, getRegion: () => Localization.getLocales()[0]?.regionCode ?? undefined };
}
