import axios from 'axios';
import type { PlatformServices } from '../../src/services/platform/PlatformServices';
import type { ControlStore } from './controlStore';

type NetworkServices = Pick<
  PlatformServices,
  'httpAdapter' | 'fileStore' | 'networkMonitor'
>;

/** Wraps the services that use the network so that they follow the `network` outcome. */
export function simulateNetwork(
  { fileStore, networkMonitor }: NetworkServices,
  controlStore: ControlStore,
): NetworkServices {
  function guardRequest<Request, Response>(
    sendRequest: (request: Request) => Promise<Response>,
  ) {
    return async (request: Request) => {
      const { network } = controlStore.getState();
      if (network !== 'succeed') {
        throw new Error(`The network outcome is set to ${network}`);
      }
      return sendRequest(request);
    };
  }

  return {
    httpAdapter: guardRequest(axios.getAdapter('xhr')),
    fileStore: {
      ...fileStore,
      downloadFile: guardRequest(fileStore.downloadFile),
      uploadFile: guardRequest(fileStore.uploadFile),
    },
    networkMonitor: {
      subscribe(listener) {
        let isConnected = true;
        const notifyListener = () =>
          listener(
            isConnected && controlStore.getState().network !== 'offline',
          );
        const unsubscribeFromControls = controlStore.subscribe(notifyListener);
        const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => {
          isConnected = isOnline;
          notifyListener();
        });
        return () => {
          unsubscribeFromControls();
          unsubscribeFromNetwork();
        };
      },
    },
  };
}
