import { useEffect, useImperativeHandle } from 'react';
import { createCardReader } from '../../mobile/src/device/cardReader.js';

const CACHE_URI = 'file:///app%20data/cache';

/** The real adapter on fake native modules. As on a phone, deleting a missing path throws. */
function createFakeCardReader(camera) {
  class Entry {
    constructor(parent, name) {
      this.uri = name ? `${parent.uri}/${name}` : parent;
    }
    delete() {
      const uris = [...camera.photoUris].filter((uri) => uri.startsWith(this.uri));
      if (uris.length === 0) throw new Error(`${this.uri} does not exist`);
      uris.forEach((uri) => camera.photoUris.delete(uri));
    }
  }
  function createSharedObject(methods) {
    camera.sharedObjectCount += 1;
    return { ...methods, release: () => (camera.sharedObjectCount -= 1) };
  }
  const renderAsync = async () => createSharedObject({ saveAsync: async () => camera.writePhoto('ImageManipulator') });
  return createCardReader({
    FileSystem: { Directory: Entry, File: Entry, Paths: { cache: { uri: CACHE_URI } } },
    ImageManipulator: { manipulate: () => createSharedObject({ renderAsync }) },
    Localization: { getLocales: () => [{ regionCode: 'DE' }] },
    TextExtractor: {
      async extractTextFromImage(uri) {
        if (!camera.photoUris.has(encodeURI(uri))) throw new Error(`File not found: ${uri}`);
        if (!camera.isModelDownloaded) throw new Error('Waiting for the text optional module to be downloaded.');
        return camera.textBlocks;
      },
    },
  });
}

/** `camera.viewProps` holds the props of the mounted `CameraView`, and `camera.textBlocks` the text of every photo. */
export function createFakeCameraServices() {
  let photoCount = 0;
  const camera = {
    permission: { isGranted: true, wasAsked: true },
    viewProps: null,
    textBlocks: [],
    isModelDownloaded: true,
    photoUris: new Set(),
    sharedObjectCount: 0,
    getPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    writePhoto(directoryName) {
      photoCount += 1;
      const uri = `${CACHE_URI}/${directoryName}/${photoCount}.jpg`;
      camera.photoUris.add(uri);
      return { uri };
    },
    CameraView: function CameraView({ ref, onCameraReady, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => camera.writePhoto('Camera') }));
      useEffect(() => {
        camera.viewProps = props;
        onCameraReady?.();
      });
      return null;
    },
  };
  return { camera, cardReader: createFakeCardReader(camera) };
}
