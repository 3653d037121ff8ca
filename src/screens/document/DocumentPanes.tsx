import {
  createMaterialTopTabNavigator,
  MaterialTopTabBar,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrameSize } from '../../ui/FrameSize';
import { useAppDispatch, useServices } from '../../store/hooks';
import type { DocumentTab } from '../../store/types';
import { visibleTabChanged } from '../../store/view/viewSlice';
import { Inert } from '../../ui/Inert';
import { useAppTheme } from '../../ui/theme';
import type { TabParams } from '../shell/navigation';
import { SourcePane } from '../source/SourcePane';
import { TreePane } from '../tree/TreePane';
import { CheckChip } from './CheckChip';
import { useIsShortWindow } from './useIsShortWindow';

const MIN_SIDE_BY_SIDE_WIDTH = 840;

const Tabs = createMaterialTopTabNavigator<TabParams>();

function TabBar(props: MaterialTopTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tabRow, { borderColor: colors.outlineVariant }]}>
      <View style={styles.tabs}>
        <MaterialTopTabBar {...props} />
      </View>
      <CheckChip />
    </View>
  );
}

function TabScene({
  tab,
  children,
}: {
  readonly tab: DocumentTab;
  readonly children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { editor } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    dispatch(visibleTabChanged(tab));
    if (tab === 'Tree') editor.setFocus(false);
  }, [dispatch, editor, isFocused, tab]);
  return <Inert isInert={!isFocused}>{children}</Inert>;
}

function TabbedPanes({ showsTabBar }: { readonly showsTabBar: boolean }): ReactElement {
  const { colors, fonts } = useAppTheme();
  const { width } = useFrameSize();
  return (
    <Tabs.Navigator
      backBehavior="none"
      initialLayout={{ width }}
      tabBar={props => showsTabBar && <TabBar {...props} />}
      screenLayout={({ route, children }) => <TabScene tab={route.name}>{children}</TabScene>}
      screenOptions={{
        // A sideways drag scrolls the source.
        swipeEnabled: false,
        animationEnabled: false,
        tabBarStyle: styles.tabBar,
        tabBarLabelStyle: fonts.titleSmall,
        tabBarIndicatorStyle: styles.indicator,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
      }}
    >
      <Tabs.Screen name="Tree" component={TreePane} />
      <Tabs.Screen name="Source" component={SourcePane} />
    </Tabs.Navigator>
  );
}

function SideBySidePanes(): ReactElement {
  const dispatch = useAppDispatch();
  const borderColor = useAppTheme().colors.outlineVariant;
  useEffect(() => {
    dispatch(visibleTabChanged('Both'));
  }, [dispatch]);
  return (
    <View style={[styles.sideBySide, { borderColor }]}>
      <View style={[styles.treeColumn, { borderColor }]}>
        <TreePane />
      </View>
      <View style={styles.sourceColumn}>
        <SourcePane />
      </View>
    </View>
  );
}

export const DocumentPanes = memo(function DocumentPanes({
  showsTabBar,
}: {
  readonly showsTabBar: boolean;
}): ReactElement {
  const { width } = useFrameSize();
  // A phone on its side can be wide enough, but changing the layout would restart its editor.
  const isSideBySide = !useIsShortWindow() && width >= MIN_SIDE_BY_SIDE_WIDTH;
  return isSideBySide ? <SideBySidePanes /> : <TabbedPanes showsTabBar={showsTabBar} />;
});

const styles = StyleSheet.create({
  tabRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flexGrow: 1, flexBasis: 150, maxWidth: 240 },
  tabBar: { elevation: 0, boxShadow: 'none' },
  indicator: { height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  sideBySide: { flex: 1, flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  treeColumn: { flex: 2, borderRightWidth: StyleSheet.hairlineWidth },
  sourceColumn: { flex: 3 },
});
