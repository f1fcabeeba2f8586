import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, type Colors } from '../../config/theme';

type Theme = { colors: Colors; isDark: boolean };

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

// One listener serves every component, so that they all change in one render.
const useThemeStore = create(getSystemTheme);
Appearance.addChangeListener(() => useThemeStore.setState(getSystemTheme()));

export function useTheme(): Theme {
  return useThemeStore();
}
