import {
  CommonActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {SharedStudent} from 'features/sharing';

export type TabRoutes = {
  Timer: undefined;
  Students: undefined;
  History: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CompetitionSetup: undefined;
  Results: undefined;
  SessionDetail: {sessionId: string};
  Profile: {studentId: string};
  /** Null when the link was invalid. */
  Import: {students: SharedStudent[] | null};
  Settings: undefined;
  Pools: undefined;
  Groups: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

/** Closes whatever is stacked over the tabs, and opens one. */
export const openTab = (screen: keyof TabRoutes) =>
  CommonActions.navigate('Tabs', {screen}, {pop: true});
