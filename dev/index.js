import { useEffect, useState } from 'react';
import { AppRegistry, DevSettings, NativeModules } from 'react-native';
import Config from 'react-native-config';
import { App } from '../App';
import { name as appName } from '../app.json';
import { buildConfigSchema } from '../src/native/buildConfig';
import { createNativeServices } from '../src/native/createNativeServices';
import { RealmRoot } from '../src/native/realm/RealmRoot';
import { createDevelopmentServices } from './controls/createDevelopmentServices';
import { DevelopmentOverlay } from './controls/DevelopmentOverlay';

const SERVER_PORT = 4000;

/** The development server runs on the machine that served the bundle. */
function getDevelopmentApiUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${SERVER_PORT}`;
}

const baseServices = {
  ...createNativeServices(buildConfigSchema.parse(Config)),
  apiUrl: Config.API_URL || getDevelopmentApiUrl(),
};

function DebugApp({ stores }) {
  const [services] = useState(() =>
    createDevelopmentServices({ ...baseServices, ...stores }),
  );

  useEffect(() => {
    DevSettings.addMenuItem('Development controls', () =>
      services.controlStore.setState({ isPanelOpen: true }),
    );
  }, [services]);

  return (
    <>
      <App services={services} />
      <DevelopmentOverlay services={services} />
    </>
  );
}

function DebugRoot() {
  return <RealmRoot>{stores => <DebugApp stores={stores} />}</RealmRoot>;
}

AppRegistry.registerComponent(appName, () => DebugRoot);
