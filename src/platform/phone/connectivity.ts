import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { ConnectivityCheck } from '../platform';

export function createConnectivityCheck(): ConnectivityCheck {
  // By default NetInfo polls an external host on iOS, starting at its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    async isOnline() {
      // `isConnected` is also false for the `unknown` type, on which a request may succeed.
      const { type } = await NetInfo.refresh();
      return type !== NetInfoStateType.none;
    },
  };
}
