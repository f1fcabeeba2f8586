"""Parses coordinates as people type them or copy them from a map app."""

import re

from dawuro.geometry import WORLD_BOUNDS, Point
from dawuro.schemas import collapse_whitespace

TYPOGRAPHIC_TO_ASCII = str.maketrans(
    {
        "\N{MINUS SIGN}": "-",
        "\N{EN DASH}": "-",
        "\N{MASCULINE ORDINAL INDICATOR}": "°",
        "\N{PRIME}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{DOUBLE PRIME}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
    }
)
NUMBER = r"([0-9]+(?:\.[0-9]+)?)"
# Captures the sign, degrees, minutes and seconds.
ANGLE = rf"""([+-]?) ?{NUMBER}(?: ?°(?: ?{NUMBER}'(?: ?{NUMBER}")?)?)?"""
COORDINATES = re.compile(rf"\(?{ANGLE} ?([NS]?)(?: ?[,;] ?| ){ANGLE} ?([EW]?)\)?")


def parse_coordinates(text: str) -> Point | None:
    """Parse `5.6, -0.19`, `5.6° N, 0.19° W` or `5°36'13"N 0°11'13"W`; latitude comes first."""
    match = COORDINATES.fullmatch(collapse_whitespace(text.translate(TYPOGRAPHIC_TO_ASCII).upper()))
    if match is None:
        return None
    parts = match.groups(default="0")
    lat, lng = convert_to_degrees(*parts[:5]), convert_to_degrees(*parts[5:])
    return Point(lat=lat, lng=lng) if WORLD_BOUNDS.contains_point(lat, lng) else None


def convert_to_degrees(
    sign: str, degrees: str, minutes: str, seconds: str, hemisphere: str
) -> float:
    magnitude = float(degrees) + float(minutes) / 60 + float(seconds) / 3600
    return -magnitude if sign == "-" or hemisphere in ("S", "W") else magnitude
