import { getStateFromPath } from '@react-navigation/native';

import { BUILD_ROUTES, createBuildStackState } from '../constants/buildSteps';
import { LINK_PREFIXES } from '../constants/links';
import { SHARE_PATH } from '../utils/shareLink';

const screens = {
  BuildTab: {
    initialRouteName: 'Games',
    screens: {
      Games: '',
      Targets: 'targets',
      Storage: 'storage',
      Case: 'case',
      Result: 'result',
      Compare: 'compare',
      SharedBuild: SHARE_PATH,
    },
  },
  SavedTab: {
    initialRouteName: 'SavedList',
    screens: { SavedList: 'saved', SavedBuild: 'saved/:buildId' },
  },
  AssistantTab: 'assistant',
  AccountTab: {
    initialRouteName: 'AccountOverview',
    screens: {
      AccountOverview: 'account',
      SignIn: 'account/sign-in',
      DataSources: 'account/sources',
      Privacy: 'account/privacy',
    },
  },
};

/** After a reload on a later step, Back must reach each earlier step. */
function getStateWithEarlierSteps(path, config) {
  const state = getStateFromPath(path, config);
  const routeName = state?.routes[0].state?.routes.at(-1).name;
  if (!BUILD_ROUTES.includes(routeName)) return state;
  return { routes: [{ name: 'BuildTab', state: createBuildStackState(routeName) }] };
}

export const linking = {
  prefixes: LINK_PREFIXES,
  config: { screens },
  getStateFromPath: getStateWithEarlierSteps,
};
