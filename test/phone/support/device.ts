import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SkImage } from '@shopify/react-native-skia';
import type { Database } from 'node-sqlite3-wasm';

export type DeliveredFile = { uri: string; bytes: Uint8Array; options?: object };

/** The state of the simulated phone. It outlives the app's modules, which each launch loads afresh. */
export class Device {
  readonly directory = mkdtempSync(join(tmpdir(), 'halfsies-phone-'));
  readonly keychain = new Map<string, string>();
  readonly asyncStorage = new Map<string, string>();
  readonly photos: DeliveredFile[] = [];
  readonly sharedFiles: DeliveredFile[] = [];
  readonly haptics: string[] = [];

  isPhotoPermissionGranted = true;
  photoLibraryError: Error | null = null;
  keychainError: Error | null = null;

  /** The URL of the intent that started the Android task. */
  taskUrl: string | null = null;
  /** The newest URL that the system has delivered to the app. */
  latestUrl: string | null = null;
  /** The page in the sign-in browser. Only iOS reports its result through `resolve`. */
  browser: { url: string; resolve?: (result: object) => void } | null = null;
  /** What the Skia view shows. */
  frame: SkImage | null = null;

  /** The running app's connection. */
  database: Database | null = null;

  /** Called when the app is killed, which every test ends with. */
  readonly cleanupCallbacks: (() => void)[] = [];

  erase(): void {
    rmSync(this.directory, { recursive: true });
  }
}

declare global {
  var device: Device;
}
