"""Map markers: a pin for each tile with one report, and a cluster for each tile with more.

Tiles at the edge of the view are counted whole, so that clusters are stable while the map pans.
"""

from typing import NamedTuple

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dawuro.geometry import GHANA_BOUNDS, is_within_box
from dawuro.reports.filters import (
    BboxText,
    ReportFilters,
    build_category_and_status_conditions,
    build_filter_conditions,
    parse_bbox,
)
from dawuro.reports.models import MAX_TILE_LEVEL, Report, TileCount
from dawuro.reports.schemas import ReportCluster, ReportMapResponse, ReportPin
from dawuro.reports.tiles import TileRange
from dawuro.reports.visibility import is_report_listed
from dawuro.users.models import User

# The levels that the triggers keep in tile_counts.
MIN_STORED_LEVEL = 8
MAX_STORED_LEVEL = 17
# A tile two levels below the map's zoom is 64 to 128 points wide on the screen.
ZOOM_TO_LEVEL_OFFSET = 2
MAX_TILE_COUNT = 400
# About 10 cm.
COORDINATE_DECIMALS = 6


class ReportMapQuery(ReportFilters):
    bbox: BboxText
    zoom: float = Field(ge=0, le=30)


class TileTotal(NamedTuple):
    report_count: int
    report_number_sum: int
    lat_sum: float
    lng_sum: float
    extent: TileRange


def get_report_map(
    session: Session, query: ReportMapQuery, viewer: User | None
) -> ReportMapResponse:
    tiles = choose_tiles(query)
    if query.days is None and tiles.level <= MAX_STORED_LEVEL:
        totals = load_stored_totals(session, tiles, query)
    else:
        totals = compute_totals(session, tiles, query)
    pin_numbers = [total.report_number_sum for total in totals if total.report_count == 1]
    return ReportMapResponse(
        pins=load_pins(session, pin_numbers, query, viewer) if pin_numbers else [],
        clusters=[build_cluster(total) for total in totals if total.report_count > 1],
    )


def choose_tiles(query: ReportMapQuery) -> TileRange:
    """Cover the view at the level for its zoom, or a coarser one if that takes too many tiles."""
    box = parse_bbox(query.bbox).clamp_to(GHANA_BOUNDS)
    level = min(max(int(query.zoom) + ZOOM_TO_LEVEL_OFFSET, MIN_STORED_LEVEL), MAX_TILE_LEVEL)
    tiles = TileRange.from_box(box, level)
    while tiles.tile_count > MAX_TILE_COUNT:
        tiles = TileRange.from_box(box, tiles.level - 1)
    return tiles


def load_stored_totals(
    session: Session, tiles: TileRange, filters: ReportFilters
) -> list[TileTotal]:
    rows = session.execute(
        select(
            func.sum(TileCount.report_count),
            func.sum(TileCount.report_number_sum),
            func.sum(TileCount.lat_sum),
            func.sum(TileCount.lng_sum),
            TileCount.tile_x,
            TileCount.tile_y,
        )
        .where(
            TileCount.level == tiles.level,
            TileCount.tile_x.between(tiles.min_x, tiles.max_x),
            TileCount.tile_y.between(tiles.min_y, tiles.max_y),
            *build_category_and_status_conditions(filters, TileCount),
        )
        .group_by(TileCount.tile_x, TileCount.tile_y)
    )
    return [
        TileTotal(count, int(number_sum), lat_sum, lng_sum, TileRange(tiles.level, x, y, x, y))
        for count, number_sum, lat_sum, lng_sum, x, y in rows
    ]


def compute_totals(session: Session, tiles: TileRange, filters: ReportFilters) -> list[TileTotal]:
    shift = MAX_TILE_LEVEL - tiles.level
    statement = (
        select(
            func.count(),
            func.sum(Report.report_number),
            func.sum(Report.lat),
            func.sum(Report.lng),
            func.min(Report.tile_x),
            func.min(Report.tile_y),
            func.max(Report.tile_x),
            func.max(Report.tile_y),
        )
        .where(
            # Counts ignore blocks, like the stored ones.
            is_report_listed(None),
            # The planner has statistics for the bare columns only.
            Report.tile_x.between(tiles.min_x << shift, ((tiles.max_x + 1) << shift) - 1),
            Report.tile_y.between(tiles.min_y << shift, ((tiles.max_y + 1) << shift) - 1),
            *build_filter_conditions(filters),
        )
        .group_by(Report.tile_x.bitwise_rshift(shift), Report.tile_y.bitwise_rshift(shift))
    )
    # A wider view has a days filter, and is faster as an index-only scan of ix_reports_newest.
    if tiles.level > MAX_STORED_LEVEL:
        statement = statement.where(is_within_box(Report.point, tiles.bounds))
    return [
        TileTotal(count, number_sum, lat_sum, lng_sum, TileRange(MAX_TILE_LEVEL, *extent))
        for count, number_sum, lat_sum, lng_sum, *extent in session.execute(statement)
    ]


def load_pins(
    session: Session, report_numbers: list[int], query: ReportMapQuery, viewer: User | None
) -> list[ReportPin]:
    rows = session.execute(
        select(Report.id, Report.lat, Report.lng, Report.category, Report.status).where(
            Report.report_number.in_(report_numbers), is_report_listed(viewer)
        )
    )
    box = parse_bbox(query.bbox)
    return [ReportPin.model_validate(row) for row in rows if box.contains_point(row.lat, row.lng)]


def build_cluster(total: TileTotal) -> ReportCluster:
    return ReportCluster(
        lat=round(total.lat_sum / total.report_count, COORDINATE_DECIMALS),
        lng=round(total.lng_sum / total.report_count, COORDINATE_DECIMALS),
        report_count=total.report_count,
        bbox=total.extent.bounds.round_outward(COORDINATE_DECIMALS),
    )
