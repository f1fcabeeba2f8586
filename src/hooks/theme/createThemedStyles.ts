import { darkColors, lightColors, type Colors } from '../../config/theme';
import { useTheme } from './useTheme';

/** Builds the styles once for each scheme; the returned hook selects one. */
export function createThemedStyles<Styles>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
