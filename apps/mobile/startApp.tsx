// Must be the first import for Fast Refresh to work in a browser.
import '@expo/metro-runtime';
import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { ServicesContext, type Services } from '#shared/model';

/** Registers the app. The entry point injects `services`. */
export function startApp(services: Services): void {
  const routes = require.context('./app');

  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  // By default NetInfo polls a server of Google's. The socket already tells whether ours is reachable.
  NetInfo.configure({ reachabilityUrl: `${services.serverUrl}/health`, reachabilityShouldRun: () => false });
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
