import { Directory, File, Paths } from 'expo-file-system';

function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'layers');
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Large binary values that the system may delete at any time. */
export const cacheStorage = {
  listKeys: () =>
    Promise.resolve(
      openDirectory()
        .list()
        .map(({ name }) => name),
    ),

  async readBytes(key: string): Promise<Uint8Array | undefined> {
    const file = new File(openDirectory(), key);
    return file.exists ? file.bytes() : undefined;
  },

  writeBytes: (key: string, bytes: Uint8Array) => Promise.resolve(new File(openDirectory(), key).write(bytes)),

  deleteKeys: (keys: string[]) => Promise.resolve(keys.forEach((key) => new File(openDirectory(), key).delete())),
};
