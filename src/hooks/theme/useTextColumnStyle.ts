import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_FONT_SCALE } from '../../config/theme';

/** Fits a long word at the default text size. */
const MIN_COLUMN_WIDTH = 90;

/** For text in a wrapping row: large text moves the next item down instead of breaking words. */
export function useTextColumnStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return {
    flexGrow: 1,
    flexBasis: MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
  };
}
