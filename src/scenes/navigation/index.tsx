import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useEffect, useMemo} from 'react';

import {usePalette} from 'context/palette';
import {useServices} from 'context/services';
import CompetitionSetup from 'scenes/competition-setup';
import Groups from 'scenes/groups';
import Import from 'scenes/import';
import Pools from 'scenes/pools';
import Profile from 'scenes/profile';
import Results from 'scenes/results';
import SessionDetail from 'scenes/session-detail';
import Settings from 'scenes/settings';

import {createLinking} from './linking';
import {openTab, type StackRoutes} from './routes';
import {sceneLayout} from './sceneLayout';
import Tabs from './tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function Navigation() {
  const {links, notifier} = useServices();
  const {ground} = usePalette();
  const container = useNavigationContainerRef<StackRoutes>();
  const linking = useMemo(() => createLinking(links), [links]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: ground},
    }),
    [ground],
  );

  useEffect(
    () => notifier.onOpen(() => container.current?.dispatch(openTab('Timer'))),
    [notifier, container],
  );

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={sceneLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="CompetitionSetup" component={CompetitionSetup} />
        <Stack.Screen name="Results" component={Results} />
        <Stack.Screen name="SessionDetail" component={SessionDetail} />
        <Stack.Screen name="Profile" component={Profile} />
        <Stack.Screen name="Import" component={Import} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="Pools" component={Pools} />
        <Stack.Screen name="Groups" component={Groups} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default memo(Navigation);
