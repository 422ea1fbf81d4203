import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/platform/NetworkMonitor';

// The reachability probe contacts a third party and says nothing about the API server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  // `isConnected` is null while the state is unknown; requests are attempted then.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
