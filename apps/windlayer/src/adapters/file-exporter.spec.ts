import { NativeModules } from 'react-native';

const CACHE_DIRECTORY = '/data/user/0/com.windlayer.app/cache';
const FILE_NAME = 'flight-20260808-0600.gpx';
const FILE_PATH = `${CACHE_DIRECTORY}/${FILE_NAME}`;
const SHARE_REQUEST = {
  fileName: FILE_NAME,
  mimeType: 'application/gpx+xml',
  subject: 'Flight',
  message: 'The track is attached.',
};

/** Path -> content. The native module receives content as base64. */
const files = new Map();

NativeModules.ReactNativeFs = {
  getConstants: () => ({ CachesDirectoryPath: CACHE_DIRECTORY }),
  writeFile: async (path, base64) =>
    files.set(path, Buffer.from(base64, 'base64').toString()),
  appendFile: async (path, base64) =>
    files.set(path, files.get(path) + Buffer.from(base64, 'base64').toString()),
  exists: async (path) => files.has(path),
  async unlink(path) {
    if (!files.delete(path)) {
      throw new Error('File does not exist');
    }
  },
  addListener() {},
  removeListeners() {},
};
const openShareSheet = jest.fn();
NativeModules.RNShare = { getConstants: () => ({}), open: openShareSheet };

const { fileExporter } = jest.requireActual('./file-exporter');

beforeEach(() => files.clear());

it('writes and appends UTF-8 text in the cache directory', async () => {
  await fileExporter.writeFile(FILE_NAME, '<name>Château');
  await fileExporter.appendFile(FILE_NAME, '-d’Œx</name>');
  expect(files.get(FILE_PATH)).toBe('<name>Château-d’Œx</name>');
});

it('deletes a file', async () => {
  await fileExporter.writeFile(FILE_NAME, '<gpx>');
  await fileExporter.deleteFile(FILE_NAME);
  expect(files.size).toBe(0);
});

it('resolves when the file to delete does not exist', async () => {
  await expect(fileExporter.deleteFile(FILE_NAME)).resolves.toBeUndefined();
});

it('shares a file URL with the subject and body of the e-mail', async () => {
  openShareSheet.mockResolvedValue({
    success: true,
    message: 'com.apple.UIKit.activity.Mail',
  });
  await fileExporter.shareFile(SHARE_REQUEST);
  expect(openShareSheet.mock.lastCall[0]).toMatchObject({
    urls: [`file://${FILE_PATH}`],
    type: 'application/gpx+xml',
    subject: 'Flight',
    message: 'The track is attached.',
  });
});

it('resolves when the share sheet is cancelled', async () => {
  openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(fileExporter.shareFile(SHARE_REQUEST)).resolves.toBeUndefined();
});
