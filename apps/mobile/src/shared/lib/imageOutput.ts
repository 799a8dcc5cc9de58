import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { ImageFile, ImageOutput } from './imageFile';

const UNIFORM_TYPE_IDENTIFIERS = { 'image/png': 'public.png', 'image/gif': 'com.compuserve.gif' };

async function withTemporaryFile(image: ImageFile, consume: (uri: string) => Promise<unknown>): Promise<void> {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  try {
    const file = new File(directory, image.name);
    file.write(image.bytes);
    await consume(file.uri);
  } finally {
    directory.delete();
  }
}

export const imageOutput: ImageOutput = {
  saveLabel: 'Save to photos',
  canShare: true,

  async saveImage(image) {
    const writeOnly = true;
    const permission = await requestPermissionsAsync(writeOnly);
    if (!permission.granted) return 'permission_denied';
    await withTemporaryFile(image, (uri) => Asset.create(uri));
    return 'saved';
  },

  async shareImage(image) {
    const options = { mimeType: image.mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[image.mimeType] };
    await withTemporaryFile(image, (uri) => shareAsync(uri, options));
    return 'shared';
  },
};
