// Must be the first import for Fast Refresh to work in a browser.
import '@expo/metro-runtime';
import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { ServicesContext, type Services } from '#shared/model';

/** Registers the app. The entry point supplies everything that the app talks to. */
export function startApp(services: Services): void {
  const routes = require.context('./app');

  function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  // By default NetInfo checks reachability against a server of Google's.
  NetInfo.configure({
    reachabilityUrl: `${services.serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
