import type { FileSharing } from '@throughline/mobile/src/adapters/fileSharing';
import type { LocalFile } from '@throughline/mobile/src/sync/commands';
import type { FileStore } from '@throughline/mobile/src/sync/sessionContext';

async function readFile({ uri, name, type }: LocalFile): Promise<File> {
  return new File([await (await fetch(uri)).blob()], name, { type });
}

/** A persisted file is a data URL inside the value that refers to it, so there is nothing to delete. */
export const browserFileStore: FileStore = {
  async persistFile(file) {
    const reader = new FileReader();
    reader.readAsDataURL(await readFile(file));
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return { ...file, uri: String(reader.result) };
  },
  resolveUri: ({ uri }) => uri,
  createUploadPart: readFile,
  deleteFile: async () => {},
  deletePersistedFiles: async () => {},
  deleteCachedFiles: async () => {},
};

/** Downloads the file in place of the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
