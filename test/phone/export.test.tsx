import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { PNG } from 'pngjs';
import { findButton, pressButton } from './support/app';
import { drawLine, launchIntoNewRoom } from './support/room';

const TWO_HOURS_MS = 2 * 60 * 60 * 1_000;

let code: string;

beforeEach(async () => {
  ({ code } = await launchIntoNewRoom());
  drawLine();
  await pressButton('Export');
});

describe('Save to photos', () => {
  test('saves the drawing as a PNG and deletes the temporary file', async () => {
    await pressButton('Save to photos');

    await screen.findByText('Saved to your photos');
    const [{ uri, bytes }] = device.photos;
    const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
    expect([width, height]).toEqual([2000, 1400]);
    expect(data.includes('F0436EFF', 0, 'hex')).toBe(true);
    expect(new File(uri).exists).toBe(false);
  });

  test('saves a replay under a .gif name, from which both systems read its type', async () => {
    await pressButton('Replay');

    await pressButton('Save GIF');

    await screen.findByText('Saved to your photos');
    const [{ uri, bytes }] = device.photos;
    expect(uri).toMatch(/\.gif$/);
    expect(Buffer.from(bytes).toString('ascii', 0, 6)).toBe('GIF89a');
  });

  test('offers Share and the system settings if permission is denied', async () => {
    device.isPhotoPermissionGranted = false;

    await pressButton('Save to photos');
    await pressButton('Open settings');

    await findButton('Share');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(device.photos).toEqual([]);
  });

  test('shows the reason and offers Share if saving fails', async () => {
    device.photoLibraryError = new Error('The disk is full');

    await pressButton('Save to photos');

    await screen.findByText(/The disk is full/);
    expect(await findButton('Share')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  beforeEach(async () => {
    await pressButton('Share');
    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    await findButton('Share');
  });

  test('hands over a PNG that is still readable after the share sheet closes', () => {
    const [{ uri, options }] = device.sharedFiles;

    expect(uri).toContain(`/halfsies-${code}.png`);
    expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
    expect(new File(uri).exists).toBe(true);
  });

  test('a later export deletes the expired file', async () => {
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TWO_HOURS_MS);
    device.cleanupCallbacks.push(() => dateSpy.mockRestore());

    await pressButton('Save to photos');

    await screen.findByText('Saved to your photos');
    expect(new File(device.sharedFiles[0].uri).exists).toBe(false);
  });
});
