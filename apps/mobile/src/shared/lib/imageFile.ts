export type ImageFile = { name: string; mimeType: 'image/png' | 'image/gif'; bytes: Uint8Array };

export type ImageOutcome = 'saved' | 'downloaded' | 'shared' | 'permission_denied';

/** Where a finished image can go on this platform. */
export type ImageOutput = {
  saveLabel: string;
  canShare: boolean;
  saveImage: (image: ImageFile) => Promise<ImageOutcome>;
  shareImage: (image: ImageFile) => Promise<ImageOutcome>;
};
