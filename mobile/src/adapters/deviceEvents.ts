import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { SyncEngine } from '../sync/SyncEngine';

/** Tells the engine about network and foreground changes. Returns the function that unsubscribes. */
export function subscribeToDeviceEvents(engine: SyncEngine, apiUrl: string): () => void {
  // The default reachability URL belongs to a third party, and says nothing about this server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok && (await response.json()).status === 'ok',
    useNativeReachability: false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') engine.setNetworkReachable(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') engine.getSession()?.setForeground(state === 'active');
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
