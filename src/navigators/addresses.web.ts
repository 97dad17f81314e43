import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import type { Addresses } from './addresses.types';

const BASE = import.meta.env.BASE_URL;

/** Gives each screen an address, so that the browser's back button and reload work. */
export const addresses: Addresses = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Chart: '',
          Forecast: 'forecast',
          Survey: 'survey',
          Map: { path: 'map', screens: { Stores: '', Satisfaction: 'satisfaction' } },
          Me: 'me',
        },
      },
    },
  },
  getPathFromState: (state, config) => BASE + getPathFromState(state, config).slice(1),
  getStateFromPath(address, config) {
    // A sign-in link's query is for the sign-in adapter, and must not become a screen's params.
    const path = `/${address.slice(BASE.length)}`.replace(/\?.*oobCode=.*/, '');
    const state = getStateFromPath(path, config);
    if (state) return state;
    // Pushed screens go by their route names, and open on top of the tabs.
    const pushed = getStateFromPath(path)?.routes[0];
    return pushed && { routes: [{ name: 'Tabs' }, pushed] };
  },
};
