import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { isConsoleRoute, type RouteName } from '../../src/navigation/routes';
import { createDevelopmentServices } from '../controls/createDevelopmentServices';
import { DevelopmentOverlay } from '../controls/DevelopmentOverlay';
import { FakeCrashReporter } from '../fakes/FakeCrashReporter';
import { fakeIdentityProviders } from '../fakes/fakeIdentityProviders';
import { FakeTokenStore } from '../fakes/FakeTokenStore';
import { createBrowserAudioBackend } from './audio/createBrowserAudioBackend';
import { browserDevice } from './browserDevice';
import { browserNetworkMonitor } from './storage/browserNetworkMonitor';
import { createBrowserStorage } from './storage/createBrowserStorage';

const MEASURE_CLEAR_INTERVAL_MS = 10_000;

const storage = await createBrowserStorage();
const services = createDevelopmentServices({
  ...storage,
  apiUrl: '/api',
  audioBackend: await createBrowserAudioBackend(),
  crashReporter: new FakeCrashReporter(),
  device: browserDevice,
  identityProviders: fakeIdentityProviders,
  networkMonitor: browserNetworkMonitor,
  tokenStore: new FakeTokenStore(storage.keyValueStore),
});

// For index.html, the browser's console and the end-to-end tests.
Object.assign(window, { previewServices: services });

// React's development build adds a performance entry for each render, and the browser keeps them all.
setInterval(() => performance.clearMeasures(), MEASURE_CLEAR_INTERVAL_MS);

function rotateFrame(routeName: RouteName) {
  // A dialog keeps the orientation of the screen below it.
  if (routeName === 'Unlock') return;
  window.frameElement?.classList.toggle('landscape', isConsoleRoute(routeName));
}

function Preview() {
  return (
    <>
      <App services={services} onRouteFocus={rotateFrame} />
      <DevelopmentOverlay services={services} />
    </>
  );
}

AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
