import csv
import io
from collections.abc import AsyncIterator, Iterable
from datetime import datetime

from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from dawuro.open_data.schemas import OpenDataReport
from dawuro.open_data.service import ReportBatches

# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
# Excel does not parse ISO 8601's "T" and offset. The times are UTC, which is Ghana time.
CSV_TIME_FORMAT = "%Y-%m-%d %H:%M:%S"


async def encode_csv(batches: ReportBatches) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + format_csv_rows([map(to_camel, OpenDataReport.model_fields)])
    async for reports in batches:
        yield format_csv_rows(report.model_dump().values() for report in reports)


def format_csv_rows(rows: Iterable[Iterable[object]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(map(format_csv_cell, row) for row in rows)
    return buffer.getvalue()


def format_csv_cell(value: object) -> object:
    if isinstance(value, datetime):
        return value.strftime(CSV_TIME_FORMAT)
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        # The apostrophe stops a spreadsheet from evaluating the text.
        return f"'{value}"
    return value


async def encode_geojson(batches: ReportBatches) -> AsyncIterator[bytes]:
    yield b'{"type":"FeatureCollection","features":['
    separator = b"\n"
    async for reports in batches:
        if reports:
            yield separator + b",\n".join(map(encode_feature, reports))
            separator = b",\n"
    yield b"\n]}\n"


def encode_feature(report: OpenDataReport) -> bytes:
    return to_json(
        {
            "type": "Feature",
            "id": report.report_number,
            "geometry": {"type": "Point", "coordinates": [report.lng, report.lat]},
            "properties": report.model_dump(exclude={"lat", "lng"}),
        }
    )
