import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { RootStack } from '@/navigation/RootStack';
import type { StackRoutes } from '@/navigation/routes';
import { selectPlan } from '@/state/selectors';
import { navigationTheme } from '@/theme/navigationTheme';

import { followDrives } from './followDrives';
import type { Runtime } from './runtime';

export function Navigation({ runtime: { data, store } }: { runtime: Runtime }): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  useEffect(
    () => followDrives(data.recorder, navigation, () => selectPlan(store.getState()).isPro),
    [data, navigation, store],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      <RootStack />
    </NavigationContainer>
  );
}
