import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What applies while nobody is signed in, and so belongs to no account. */
type DeviceState = {
  isCrashReportingEnabled: boolean;
  /** The room to open after sign-in. It is on disk because Android may kill the app during sign-in. */
  pendingInviteCode: string | null;
};

export const useDeviceStore = create<DeviceState>()(
  persist((): DeviceState => ({ isCrashReportingEnabled: true, pendingInviteCode: null }), {
    name: 'halfsies.device',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
