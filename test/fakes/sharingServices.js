import { createSharing } from '../../mobile/src/device/sharing.js';

/** The part of expo-file-system that sharing uses. As there, creating an existing path or deleting a missing one throws. */
function createFakeFileSystem(contentsByUri) {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${encodeURIComponent(name)}`;
    }
    get exists() {
      return contentsByUri.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      contentsByUri.set(this.uri, null);
    }
    write(bytes) {
      contentsByUri.set(this.uri, bytes);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of contentsByUri.keys()) if (uri.startsWith(this.uri)) contentsByUri.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
}

/** The real adapter on fake native modules. `sharedItems` lists what reached the share sheet. */
export function createFakeSharingServices() {
  const sharedItems = [];
  const contentsByUri = new Map();
  const sharing = createSharing({
    Share: { share: async (content) => sharedItems.push(content) },
    Sharing: {
      shareAsync: async (uri, options) => sharedItems.push({ ...options, uri, bytes: contentsByUri.get(uri) }),
    },
    FileSystem: createFakeFileSystem(contentsByUri),
  });
  return { sharing: { ...sharing, sharedItems, contentsByUri } };
}
