import * as Sentry from '@sentry/react-native';
import { useEffect } from 'react';
import { useDeviceStore, usePreferencesStore, useServices, useSessionStore } from '#shared/model';
import { scrubReport } from '../lib/scrubReport';

function listSecrets(): string[] {
  const { session } = useSessionStore.getState();
  const partnerNames = usePreferencesStore.getState().recentRooms.map((room) => room.partnerName);
  const secrets = [session?.token, session?.user.id, session?.user.displayName, ...partnerNames];
  return secrets.filter((secret) => typeof secret === 'string');
}

/** Runs Sentry while a DSN is set and the user allows it. `isSettingLoaded` keeps it from starting before that is known. */
export function useCrashReporting(isSettingLoaded: boolean): void {
  const { sentryDsn } = useServices();
  const isEnabled = useDeviceStore((state) => state.isCrashReportingEnabled);

  useEffect(() => {
    if (!sentryDsn || !isSettingLoaded) return;
    // Not an effect cleanup: a crash unmounts this hook's component before it is reported.
    if (!isEnabled) {
      void Sentry.close();
      return;
    }
    Sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      // Native crash reports skip beforeSend. They hold raw exception messages and, on iOS, strings read from memory.
      enableNativeCrashHandling: false,
      // Breadcrumbs hold request addresses, and with them room codes. This also covers the native reports of hangs.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      sendClientReports: false,
      // Sentry.close() keeps accepting events until it has flushed.
      beforeSend: (event) =>
        useDeviceStore.getState().isCrashReportingEnabled ? scrubReport(event, listSecrets()) : null,
    });
  }, [sentryDsn, isSettingLoaded, isEnabled]);
}
