import type { ImageFile, ImageOutput } from './imageFile';
import { openWebShareSheet } from './webShare';

const OBJECT_URL_LIFETIME_MS = 10_000;

function createFile({ bytes, name, mimeType }: ImageFile): File {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mimeType });
}

const probeFile = createFile({ name: 'probe.png', mimeType: 'image/png', bytes: new Uint8Array() });

export const imageOutput: ImageOutput = {
  saveLabel: 'Download',
  canShare: 'canShare' in navigator && navigator.canShare({ files: [probeFile] }),

  saveImage(image) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(createFile(image));
    link.download = image.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve('downloaded');
  },

  async shareImage(image) {
    await openWebShareSheet({ files: [createFile(image)] });
    return 'shared';
  },
};
