import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkColors, lightColors, type Colors } from '../../config/theme';

type Theme = { colors: Colors; isDark: boolean };

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, getTheme);
}
