const DIRECTORY_NAME = 'shared-documents';

/** Opens the system's share sheet. Its result does not say whether anything was delivered, so none is returned. */
export function createSharing({ Share, Sharing, FileSystem: { Directory, File, Paths } }) {
  const getDirectory = () => new Directory(Paths.cache, DIRECTORY_NAME);

  function deleteSharedFiles() {
    if (getDirectory().exists) getDirectory().delete();
  }

  return {
    deleteSharedFiles,

    async shareText({ title, text }) {
      await Share.share({ title, message: text }, { subject: title });
    },

    /** The receiving app can read the file after the sheet has closed, so it is deleted only before the next share. */
    async shareFile({ fileName, bytes, mimeType, UTI }) {
      deleteSharedFiles();
      getDirectory().create();
      const file = new File(getDirectory(), fileName);
      file.create();
      file.write(bytes);
      await Sharing.shareAsync(file.uri, { mimeType, UTI });
    },
  };
}
