"""Imports populated places from a GeoNames dump (https://download.geonames.org/export/dump/)."""

import csv
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints, TypeAdapter, ValidationError
from sqlalchemy import text
from sqlalchemy.orm import Session

from dawuro.geometry import GHANA_BOUNDS, WGS84_SRID, Latitude, Longitude
from dawuro.schemas import Trimmed

COLUMN_COUNT = 19
COLUMN_INDEXES = {
    "geonames_id": 0,
    "name": 1,
    "alternate_names": 3,
    "lat": 4,
    "lng": 5,
    "feature_code": 7,
    "country_code": 8,
    "population": 14,
}
# Historical, abandoned and destroyed places.
UNINHABITED_FEATURE_CODES = {"PPLCH", "PPLH", "PPLQ", "PPLW"}
MIN_TOWN_POPULATION = 5000
# Bundled coordinates are approximate, so an equal name this close is the same place.
SAME_PLACE_RADIUS_M = 10_000
SAME_CITY_RADIUS_M = 5000

# The dump's region codes are often missing or obsolete, so the nearest bundled place supplies the
# region, and the city of a section of a city (PPLX).
UPSERT_PLACES = text("""
    WITH entries AS (
        SELECT *, replace(alternate_names, ',', '|') AS aliases, ST_Point(lng, lat, :srid) AS point
        FROM json_to_recordset(:entries) AS entry (
            geonames_id integer, name text, alternate_names text, lat float, lng float,
            feature_code text, population integer
        )
    ), spellings AS (
        SELECT geonames_id, point::geography, fold_text(spelling) AS folded_name
        FROM (
            SELECT geonames_id, name, aliases, point FROM entries
            UNION ALL
            SELECT geonames_id, name, aliases, point FROM places WHERE geonames_id IS NULL
        ) AS named, string_to_table(concat_ws('|', name, nullif(aliases, '')), '|') AS spelling
    ), already_bundled AS (
        SELECT entry.geonames_id
        FROM spellings AS entry JOIN spellings AS bundled USING (folded_name)
        WHERE entry.geonames_id IS NOT NULL
            AND bundled.geonames_id IS NULL
            AND ST_DWithin(entry.point, bundled.point, :same_place_radius_m)
    )
    INSERT INTO places (geonames_id, name, aliases, kind, city, region, lat, lng)
    SELECT geonames_id, name, aliases,
        CASE
            WHEN nearest.city IS NOT NULL THEN 'neighbourhood'
            WHEN population >= :min_town_population THEN 'town'
            ELSE 'village'
        END::place_kind,
        nearest.city, nearest.region, lat, lng
    FROM entries, LATERAL (
        SELECT places.region, CASE
            WHEN entries.feature_code = 'PPLX'
                AND ST_DWithin(places.point::geography, entries.point, :same_city_radius_m)
            THEN coalesce(places.city, places.name)
        END AS city
        FROM places
        WHERE places.geonames_id IS NULL
        ORDER BY places.point <-> entries.point
        LIMIT 1
    ) AS nearest
    WHERE geonames_id NOT IN (SELECT geonames_id FROM already_bundled)
    ON CONFLICT (geonames_id) DO UPDATE SET
        (name, aliases, kind, city, region, lat, lng) = (
            excluded.name, excluded.aliases, excluded.kind, excluded.city, excluded.region,
            excluded.lat, excluded.lng
        )
    RETURNING id
""")

Code = Annotated[str, StringConstraints(pattern="^[A-Za-z0-9]*$", to_upper=True), Trimmed]


class InvalidDumpError(Exception):
    pass


class GeoNamesEntry(BaseModel):
    geonames_id: int
    name: Annotated[str, Field(min_length=1), Trimmed]
    alternate_names: Annotated[str, Trimmed]
    lat: Latitude
    lng: Longitude
    feature_code: Code
    country_code: Code
    population: int

    @property
    def is_settlement_in_ghana(self) -> bool:
        return (
            self.feature_code.startswith("PPL")
            and self.feature_code not in UNINHABITED_FEATURE_CODES
            and self.country_code == "GH"
            and GHANA_BOUNDS.contains_point(self.lat, self.lng)
        )


def read_settlements(path: Path) -> list[GeoNamesEntry]:
    try:
        with path.open(encoding="utf-8-sig", newline="") as dump:
            rows = csv.reader(dump, csv.excel_tab, quoting=csv.QUOTE_NONE)
            entries = [parse_entry(row, rows.line_num) for row in rows if "".join(row).strip()]
    except (UnicodeDecodeError, csv.Error):
        raise InvalidDumpError("not UTF-8 text; pass GH.txt as extracted from GH.zip") from None

    settlements = {entry.geonames_id: entry for entry in entries if entry.is_settlement_in_ghana}
    if not settlements:
        raise InvalidDumpError("no populated place in Ghana; pass the GH.txt dump")
    return list(settlements.values())


def unquote_field(field: str) -> str:
    """GeoNames quotes no field, but a spreadsheet that saves the file does."""
    is_quoted = field.startswith('"') and field.endswith('"')
    return field[1:-1].replace('""', '"') if is_quoted else field


def parse_entry(row: list[str], line_number: int) -> GeoNamesEntry:
    if len(row) < COLUMN_COUNT:
        raise InvalidDumpError(
            f"line {line_number}: expected {COLUMN_COUNT} tab-separated columns, found {len(row)}"
        )
    try:
        return GeoNamesEntry.model_validate(
            {name: unquote_field(row[index]) for name, index in COLUMN_INDEXES.items()}
        )
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidDumpError(
            f"line {line_number}: {detail['loc'][0]}={detail['input']!r}: {detail['msg']}"
        ) from None


def import_settlements(session: Session, settlements: list[GeoNamesEntry]) -> int:
    """Insert or update the settlements that are not bundled, and return their count."""
    place_ids = session.scalars(
        UPSERT_PLACES,
        {
            "entries": TypeAdapter(list[GeoNamesEntry]).dump_json(settlements).decode(),
            "srid": WGS84_SRID,
            "min_town_population": MIN_TOWN_POPULATION,
            "same_city_radius_m": SAME_CITY_RADIUS_M,
            "same_place_radius_m": SAME_PLACE_RADIUS_M,
        },
    ).all()
    session.execute(text("ANALYZE places"))
    return len(place_ids)
