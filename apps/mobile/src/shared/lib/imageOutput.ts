import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { ImageFile, ImageOutput } from './imageFile';

const UNIFORM_TYPE_IDENTIFIERS = { 'image/png': 'public.png', 'image/gif': 'com.compuserve.gif' };

/** `shareAsync` resolves when the share sheet closes, and the receiving app may read the file long after that. */
const SHARED_FILE_LIFETIME_MS = 60 * 60 * 1_000;

/** Each file gets a directory named after its creation time. Expired ones are deleted first. */
function writeTemporaryFile({ name, bytes }: ImageFile): File {
  const directory = new Directory(Paths.cache, 'exports', String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  for (const sibling of directory.parentDirectory.list()) {
    if (Date.now() - Number(sibling.name) > SHARED_FILE_LIFETIME_MS) sibling.delete();
  }
  const file = new File(directory, name);
  file.write(bytes);
  return file;
}

export const imageOutput: ImageOutput = {
  saveLabel: 'Save to photos',
  canShare: true,

  async saveImage(image) {
    const writeOnly = true;
    const permission = await requestPermissionsAsync(writeOnly);
    if (!permission.granted) return 'permission_denied';
    const file = writeTemporaryFile(image);
    try {
      await Asset.create(file.uri);
    } finally {
      file.parentDirectory.delete();
    }
    return 'saved';
  },

  async shareImage(image) {
    const options = { mimeType: image.mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[image.mimeType] };
    await shareAsync(writeTemporaryFile(image).uri, options);
    return 'shared';
  },
};
