import type { ImageRequireSource } from 'react-native';
import type { MapPin } from '../../services/mapTypes';
import { PIN_SOURCES } from './generated/sources';
import { DEVICE_POINT_SIZE, LARGE_PIN_SIZE, PIN_SIZE } from './sizes';

/** A pin's tip is at the centre of the image's bottom edge. */
export type PinImage = {
  source: ImageRequireSource;
  width: number;
  height: number;
};

function createImage(name: keyof typeof PIN_SOURCES, size: number): PinImage {
  return { source: PIN_SOURCES[name], width: size, height: size };
}

export const DRAGGABLE_PIN_IMAGE = createImage('draggable', LARGE_PIN_SIZE);
export const DEVICE_POINT_IMAGE = createImage(
  'device_point',
  DEVICE_POINT_SIZE,
);

export function getPinImage(
  { status, category }: Pick<MapPin, 'status' | 'category'>,
  isSelected: boolean,
): PinImage {
  // Hidden and duplicate reports share the grey pins.
  const name = `${
    status === 'hidden' ? 'duplicate' : status
  }_${category}` as const;
  return isSelected
    ? createImage(`${name}_selected`, LARGE_PIN_SIZE)
    : createImage(name, PIN_SIZE);
}
