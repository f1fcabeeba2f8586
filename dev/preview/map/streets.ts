import type { Place, PlaceKind } from './mapData';

const BLOCK_SIZE_PX = 46;
const BLOCKS_PER_MAIN_STREET = 5;
const CURVE_AMPLITUDE_PX = 30;
const CURVE_LENGTH_BLOCKS = 6;
const STREET_PROBABILITY = 0.84;
const PARK_PROBABILITY = 0.005;
const RADIUS_BLOCKS: Record<PlaceKind, number> = {
  city: 28,
  town: 20,
  neighbourhood: 24,
};

type Streets = { minor: Path2D; main: Path2D; parks: Path2D };

const streetsByPlace = new Map<Place, Streets>();

/** Returns a Park-Miller generator of numbers from 0 to 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = Math.abs(Math.round(seed)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Invents a rotated, slightly curved grid: the base map has no streets. */
function generateStreets({ kind, center }: Place): Streets {
  const random = createRandom(center.x * center.y);
  const radius = RADIUS_BLOCKS[kind];
  const streets = {
    minor: new Path2D(),
    main: new Path2D(),
    parks: new Path2D(),
  };
  const transform = new DOMMatrix()
    .translate(center.x, center.y)
    .rotate(random() * 360);

  function getOffset(index: number, crossIndex: number): number {
    const irregularIndex = index + Math.sin(index * 2.3) / 5;
    const curve = Math.sin(crossIndex / CURVE_LENGTH_BLOCKS);
    return irregularIndex * BLOCK_SIZE_PX + curve * CURVE_AMPLITUDE_PX;
  }

  function addLine(path: Path2D, ...junctions: [number, number][]): void {
    const points = junctions.map(([column, row]) =>
      transform.transformPoint({
        x: getOffset(column, row),
        y: getOffset(row, column / 2),
      }),
    );
    path.moveTo(points[0].x, points[0].y);
    points.slice(1).forEach(({ x, y }) => path.lineTo(x, y));
  }

  function addStreet(index: number, ...junctions: [number, number][]): void {
    if (index % BLOCKS_PER_MAIN_STREET === 0) {
      addLine(streets.main, ...junctions);
    } else if (random() < STREET_PROBABILITY) {
      addLine(streets.minor, ...junctions);
    }
  }

  for (let x = -radius; x < radius; x++) {
    for (let y = -radius; y < radius; y++) {
      if (Math.hypot(x, y) > radius - random() * 3) continue;
      addStreet(x, [x, y], [x, y + 1]);
      addStreet(y, [x, y], [x + 1, y]);
      if (random() < PARK_PROBABILITY) {
        addLine(streets.parks, [x, y], [x + 2, y], [x + 2, y + 3], [x, y + 3]);
      }
    }
  }
  return streets;
}

export function getStreets(place: Place): Streets {
  const streets = streetsByPlace.get(place) ?? generateStreets(place);
  streetsByPlace.set(place, streets);
  return streets;
}
