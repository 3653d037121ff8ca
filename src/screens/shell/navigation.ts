import {
  type NavigationContainerRefWithCurrent,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { NodeAnchor } from '../../engine/nodeAnchor';
import type { DocumentTab, Navigator } from '../../store/types';

export type TabParams = Record<DocumentTab, undefined>;

export type RouteParams = {
  Home: undefined;
  Document: NavigatorScreenParams<TabParams>;
  Validate: undefined;
  Table: { anchor: NodeAnchor };
  Settings: undefined;
};

export type NavigationRef = NavigationContainerRefWithCurrent<RouteParams>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** After a crash there is no navigator, and the calls do nothing. */
export function createNavigator(navigation: NavigationRef): Navigator {
  return {
    showHome() {
      if (navigation.isReady()) navigation.navigate('Home', undefined, { pop: true });
    },
    showDocument(tab) {
      if (navigation.isReady()) navigation.navigate('Document', { screen: tab }, { pop: true });
    },
  };
}
