import {
  appendFile,
  CachesDirectoryPath,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileExporter } from '@windlayer/platform';
import Share from 'react-native-share';

function getCachePath(fileName: string): string {
  return `${CachesDirectoryPath}/${fileName}`;
}

export const fileExporter: FileExporter = {
  writeFile: (fileName, text) =>
    writeFile(getCachePath(fileName), text, 'utf8'),
  appendFile: (fileName, text) =>
    appendFile(getCachePath(fileName), text, 'utf8'),
  async deleteFile(fileName) {
    const path = getCachePath(fileName);
    if (await exists(path)) {
      await unlink(path);
    }
  },
  async shareFile({ fileName, mimeType, subject, message }) {
    await Share.open({
      url: `file://${getCachePath(fileName)}`,
      type: mimeType,
      subject,
      message,
      failOnCancel: false,
    });
  },
};
