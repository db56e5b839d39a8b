import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Stopwatch from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';

import {usePalette} from 'context/palette';
import {useTranslator} from 'context/translator';
import History from 'scenes/history';
import type {TabRoutes} from 'scenes/navigation/routes';
import {sceneLayout} from 'scenes/navigation/sceneLayout';
import Students from 'scenes/students';
import Timer from 'scenes/timer';

import useStyles from './styles';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabIcon =
  (Icon: LucideIcon) =>
  ({color, focused}: {color: string; focused: boolean}) => (
    <Icon size={22} color={color} strokeWidth={focused ? 2.8 : 1.8} />
  );

function Tabs() {
  const styles = useStyles();
  const colours = usePalette();
  const {t} = useTranslator();

  const options = (tab: Lowercase<keyof TabRoutes>, icon: LucideIcon) => ({
    title: t(`common.${tab}`),
    // The stock label on iOS adds "tab, 1 of 3" in English.
    tabBarAccessibilityLabel: t(`common.${tab}`),
    tabBarButtonTestID: `tab-${tab}`,
    tabBarIcon: tabIcon(icon),
  });

  return (
    <Tab.Navigator
      screenLayout={sceneLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.muted,
        tabBarStyle: styles.bar,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
      }}>
      <Tab.Screen
        name="Timer"
        component={Timer}
        options={options('timer', Stopwatch)}
      />
      <Tab.Screen
        name="Students"
        component={Students}
        options={options('students', Users)}
      />
      <Tab.Screen
        name="History"
        component={History}
        options={options('history', ClipboardList)}
      />
    </Tab.Navigator>
  );
}

export default memo(Tabs);
