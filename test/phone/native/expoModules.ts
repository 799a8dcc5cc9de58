import { File } from 'expo-file-system';
import type { DeliveredFile } from '../support/device';

function readFile(uri: string, options?: object): DeliveredFile {
  return { uri, bytes: new File(uri).bytesSync(), options };
}

const IOS_WEB_BROWSER = {
  openAuthSessionAsync: (url: string) => new Promise((resolve) => (device.browser = { url, resolve })),
};

/** Android has no auth session. expo-web-browser opens a tab, then races the deep link against the app's resumption. */
const ANDROID_WEB_BROWSER = {
  async openBrowserAsync(url: string) {
    device.browser = { url };
    return { type: 'opened' };
  },
};

/** Stand-ins for the Swift and Kotlin modules. Each library's own JavaScript runs on top of them. */
Object.assign(globalThis.expo.modules, {
  ExpoWebBrowser: process.env.EXPO_OS === 'ios' ? IOS_WEB_BROWSER : ANDROID_WEB_BROWSER,

  ExpoSecureStore: {
    async getValueWithKeyAsync(key: string) {
      if (device.keychainError) throw device.keychainError;
      return device.keychain.get(key) ?? null;
    },
    setValueWithKeyAsync: async (value: string, key: string) => void device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void device.keychain.delete(key),
  },

  ExpoMediaLibraryNext: {
    // The manifest declares no read permission, so the system would deny a request for it.
    requestPermissionsAsync: async (writeOnly: boolean) => ({ granted: writeOnly && device.isPhotoPermissionGranted }),
    Album: class {},
    Query: class {},
    Asset: class {
      static async create(uri: string) {
        if (device.photoLibraryError) throw device.photoLibraryError;
        device.photos.push(readFile(uri));
      }

      /** jest-expo replaces a class that has no instance method with a plain mock function. */
      release() {}
    },
  },

  ExpoSharing: {
    shareAsync: async (uri: string, options: object) => void device.sharedFiles.push(readFile(uri, options)),
  },

  ExpoHaptics: {
    impactAsync: async (style: string) => void device.haptics.push(style),
    notificationAsync: async (type: string) => void device.haptics.push(type),
  },
});
