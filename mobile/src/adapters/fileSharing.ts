import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DOWNLOAD_DIRECTORY } from './fileStore';

export interface FileSharing {
  shareFile(file: { name: string; mimeType: string; content: ArrayBuffer }): Promise<void>;
}

export const deviceFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
