import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import type { Device } from './Device';

export async function downloadFile(device: Device, controlName: string): Promise<{ name: string; bytes: Buffer }> {
  const downloadPromise = device.page.waitForEvent('download');
  await device.tapControls(controlName);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function downloadPng(device: Device): Promise<PNG> {
  return PNG.sync.read((await downloadFile(device, 'Download')).bytes);
}
