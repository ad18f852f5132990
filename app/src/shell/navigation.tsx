import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { InViewContext } from '../data/in-view';
import { FeaturesContext, type Params, type ScreenEntry } from '../kit/routes';
import { ScreenAt, Slot } from '../kit/screen-at';
import { TABS } from '../kit/use-go';
import { useColors, useLayout } from '../ui/theme';
import { features } from './features';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

type Screens = { [TABS]: NavigatorScreenParams<ParamListBase> };

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const isTab = ({ name }: ScreenEntry) =>
  features.menu.some((entry) => entry.group === 'tabs' && entry.to.name === name);
const tabScreens = features.screens.filter(isTab);
const stackScreens = features.screens.filter((entry) => !isTab(entry));
const pathsOf = (screens: ScreenEntry[]) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));
const paths = pathsOf(features.screens);

const linking: LinkingOptions<Screens> = {
  prefixes: ['erpsystem://'],
  config: { initialRouteName: TABS, screens: { [TABS]: { screens: pathsOf(tabScreens) }, ...pathsOf(stackScreens) } },
};

// In a browser the navigator would take a covered screen out of the layout, and going back would style, lay out and
// measure all of it again. Under a transparent one it stays, and is hidden in a way that keeps that work.
const keepsLayout = Platform.OS === 'web' && CSS.supports('content-visibility', 'hidden');
const stackOptions = { headerShown: false, presentation: keepsLayout ? 'transparentModal' : 'card' } as const;
const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: (keepsLayout ? { contentVisibility: 'hidden' } : {}) as ViewStyle,
  coveredBar: (keepsLayout ? { visibility: 'hidden' } : {}) as ViewStyle,
});

function RouteScreen({ route: { name, params } }: { route: RouteProp<ParamListBase> }) {
  const link = useMemo(() => ({ name, path: paths[name] ?? '', params: params as Params }), [name, params]);
  const screen = useMemo(() => <ScreenAt link={link} />, [link]);
  const isFocused = useIsFocused();
  // Deferred, so that the new screen is painted before the old one stops its subscriptions.
  const isInView = useDeferredValue(isFocused);
  const [view] = useState(() => createStore(() => isInView));
  useEffect(() => view.setState(isInView), [view, isInView]);
  return (
    <View style={[styles.screen, !isFocused && styles.covered]}>
      <InViewContext value={view}>{screen}</InViewContext>
    </View>
  );
}

/** The bar lies outside every screen, so it would still take the keyboard's focus from under one. */
function CoverableTabBar(props: BottomTabBarProps) {
  return (
    <View style={!useIsFocused() && styles.coveredBar}>
      <TabBar {...props} />
    </View>
  );
}

function TabScreens() {
  const { hasSidebar } = useLayout();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !hasSidebar && <CoverableTabBar {...props} />}
    >
      {tabScreens.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tabs.Navigator>
  );
}

/** Made once, so that the navigator is not drawn a second time when the sidebar follows it. */
const stack = (
  <Stack.Navigator screenOptions={stackOptions}>
    <Stack.Screen name={TABS} component={TabScreens} />
    {stackScreens.map(({ name }) => (
      <Stack.Screen key={name} name={name} component={RouteScreen} />
    ))}
  </Stack.Navigator>
);

export function Navigation() {
  const colors = useColors();
  const { hasSidebar } = useLayout();
  const container = useNavigationContainerRef<Screens>();
  /** The names of the open screens, the topmost first. Empty until the navigator is ready. */
  const [trail, setTrail] = useState<string[]>([]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }),
    [colors],
  );

  function follow() {
    const routes = container.getRootState()?.routes ?? [];
    setTrail(
      routes
        .map(({ name, state }) => (name === TABS ? (state?.routes[state.index ?? 0]?.name ?? 'Home') : name))
        .reverse(),
    );
  }

  return (
    <FeaturesContext value={features}>
      <NavigationContainer
        ref={container}
        linking={linking}
        theme={theme}
        onReady={follow}
        onStateChange={follow}
        documentTitle={{ enabled: false }}
      >
        <View style={{ flex: 1, flexDirection: 'row' }}>
          {hasSidebar && <Sidebar trail={trail} />}
          <View role="main" style={{ flex: 1 }}>
            {stack}
          </View>
        </View>
        {trail.length > 0 && <Slot name="background" />}
      </NavigationContainer>
    </FeaturesContext>
  );
}
