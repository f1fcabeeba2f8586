import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../../config/theme';

type Theme = { colors: Colors; isDark: boolean };

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
