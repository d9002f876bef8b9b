import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { LocalFile } from '../sync/commands';
import type { FileStore } from '../sync/sessionContext';

const ATTACHMENT_DIRECTORY = 'attachments';
export const DOWNLOAD_DIRECTORY = 'downloads';
/** The pickers and the image manipulator leave their copies in the last three. */
const CACHE_DIRECTORIES = [DOWNLOAD_DIRECTORY, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** A persisted file has a relative URI, because iOS moves the document directory when the app is updated. */
function resolveUri({ uri }: LocalFile): string {
  return uri.startsWith(ATTACHMENT_DIRECTORY) ? new File(Paths.document, uri).uri : uri;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  resolveUri,
  async persistFile(file) {
    new Directory(Paths.document, ATTACHMENT_DIRECTORY).create({ idempotent: true });
    const source = new File(file.uri);
    const uri = `${ATTACHMENT_DIRECTORY}/${randomUUID()}${source.extension}`;
    // A form keeps the source after a refused submission, so it is copied and left to the cache cleaning.
    await source.copy(new File(Paths.document, uri));
    return { ...file, uri };
  },
  // React Native's FormData streams a part of the form { uri, name, type } from disk.
  createUploadPart: async (file) => ({ ...file, uri: resolveUri(file) }) as unknown as Blob,
  deleteFile: async (file) => deleteIfPresent(new File(resolveUri(file))),
  deletePersistedFiles: async () => deleteIfPresent(new Directory(Paths.document, ATTACHMENT_DIRECTORY)),
  async deleteCachedFiles() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const name of CACHE_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
