import type {LinkingOptions} from '@react-navigation/native';

import {LINK_SCHEME, readLink} from 'features/sharing';
import type {Links} from 'services/links';

import type {StackRoutes} from './routes';

export const createLinking = (links: Links): LinkingOptions<StackRoutes> => ({
  prefixes: [LINK_SCHEME],
  // Makes a warm link stack Import over the tabs instead of resetting them.
  config: {initialRouteName: 'Tabs', screens: {Tabs: '', Import: 'import'}},
  // The stock one gives up after 150 ms, which a cold start can exceed.
  getInitialURL: () => links.initial(),
  subscribe: listener => links.onOpen(listener),
  // The stock one matches no route once a fragment follows.
  getStateFromPath(path) {
    if (!/^\/?import\b/i.test(path)) {
      return undefined;
    }
    const students = readLink(links.restoreFragment?.(path) ?? path);
    return {routes: [{name: 'Tabs'}, {name: 'Import', params: {students}}]};
  },
  // No screen has an address of its own.
  getPathFromState: () => '/',
});
