import {
  getActionFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { getServices } from '../services/registry';
import type { RootStackParamList } from './types';

export function useLinkingOptions(): LinkingOptions<RootStackParamList> {
  const prefixes = getServices().deepLinkPrefixes;
  const latestUrlRef = useRef<string>(null);

  // Keeps a link that arrives during onboarding, before the container is mounted.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      latestUrlRef.current = url;
    });
    return () => subscription.remove();
  }, []);

  return {
    prefixes,
    enabled: prefixes.length > 0,
    config: {
      initialRouteName: 'Tabs',
      screens: { ReportDetail: 'reports/:reportId' },
    },
    // The default drops the launch URL if the native call takes over 150 ms.
    getInitialURL: () => latestUrlRef.current ?? Linking.getInitialURL(),
    // Adds `pop` for the reason given at `openReport`.
    getActionFromState(state, config) {
      const action = getActionFromState(state, config);
      return action?.type === 'NAVIGATE'
        ? { ...action, payload: { ...action.payload, pop: true } }
        : action;
    },
  };
}
