"""The square grid on which the map groups reports. It mirrors `Report.tile_x` and `tile_y`."""

import math
from dataclasses import dataclass
from typing import Self

from dawuro.geometry import BoundingBox


def get_tile_index(degrees: float, level: int) -> int:
    return math.floor((degrees + 180) / 360 * (1 << level))


def get_tile_edge(index: int, level: int) -> float:
    """Return the western or southern edge of the tile, in degrees."""
    return index / (1 << level) * 360 - 180


@dataclass(frozen=True)
class TileRange:
    """A rectangle of tiles; the maximum indexes are inclusive."""

    level: int
    min_x: int
    min_y: int
    max_x: int
    max_y: int

    @classmethod
    def from_box(cls, box: BoundingBox, level: int) -> Self:
        return cls(level, *(get_tile_index(edge, level) for edge in box))

    @property
    def tile_count(self) -> int:
        return (self.max_x - self.min_x + 1) * (self.max_y - self.min_y + 1)

    @property
    def bounds(self) -> BoundingBox:
        indexes = (self.min_x, self.min_y, self.max_x + 1, self.max_y + 1)
        return BoundingBox(*(get_tile_edge(index, self.level) for index in indexes))
