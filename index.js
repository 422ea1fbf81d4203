import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { releaseConfigSchema } from './src/native/buildConfig';
import { createNativeServices } from './src/native/createNativeServices';
import { RealmRoot } from './src/native/realm/RealmRoot';

const config = releaseConfigSchema.parse(Config);
const services = {
  ...createNativeServices(config),
  apiUrl: config.API_URL,
  adService: null,
  billingService: null,
};

function ReleaseRoot() {
  return (
    <RealmRoot>
      {stores => <App services={{ ...services, ...stores }} />}
    </RealmRoot>
  );
}

AppRegistry.registerComponent(appName, () => ReleaseRoot);
