import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  fitContainer,
  useImageResolution,
  type Size,
} from 'react-native-zoom-toolkit';

type Props = { uri: string; bounds: Size<number>; children: ReactNode };

/** Has the shape of the image at `uri`, so that panning stops at its edges. */
export default function FittedFrame({ uri, bounds, children }: Props) {
  const { resolution } = useImageResolution({ uri });
  const size = resolution
    ? fitContainer(resolution.width / resolution.height, bounds)
    : bounds;

  return (
    <View style={{ width: size.width, height: size.height }}>{children}</View>
  );
}
