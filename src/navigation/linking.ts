import {
  getActionFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import type { RootStackParamList } from './types';

export function buildLinkingOptions(
  prefixes: string[],
): LinkingOptions<RootStackParamList> {
  return {
    prefixes,
    enabled: prefixes.length > 0,
    config: {
      initialRouteName: 'Tabs',
      screens: { ReportDetail: 'reports/:reportId' },
    },
    // Adds `pop` for the reason given at `openReport`.
    getActionFromState(state, config) {
      const action = getActionFromState(state, config);
      return action?.type === 'NAVIGATE'
        ? { ...action, payload: { ...action.payload, pop: true } }
        : action;
    },
  };
}
