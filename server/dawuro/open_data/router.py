from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from dawuro.clock import get_current_time
from dawuro.database import run_in_transaction
from dawuro.open_data import formats, service
from dawuro.open_data.schemas import ExportQuery

DESCRIPTION = (
    "Public reports, newest first. "
    f"More than {service.MAX_EXPORT_ROWS:,} matches are refused with `export_too_large`."
)

router = APIRouter(tags=["open data"])


async def start_export(query: Annotated[ExportQuery, Query()]) -> service.ReportBatches:
    return service.iterate_batches(await run_in_transaction(service.find_report_numbers, query))


ExportBatches = Annotated[service.ReportBatches, Depends(start_export)]


def build_download_headers(extension: str) -> dict[str, str]:
    file_name = f"dawuro-reports-{get_current_time():%Y-%m-%d}.{extension}"
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.get(
    "/reports/export.csv",
    description=DESCRIPTION,
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {}}}},
)
async def export_reports_csv(batches: ExportBatches) -> StreamingResponse:
    return StreamingResponse(
        formats.encode_csv(batches), media_type="text/csv", headers=build_download_headers("csv")
    )


@router.get(
    "/reports/export.geojson",
    description=DESCRIPTION,
    response_class=StreamingResponse,
    responses={200: {"content": {"application/geo+json": {}}}},
)
async def export_reports_geojson(batches: ExportBatches) -> StreamingResponse:
    return StreamingResponse(
        formats.encode_geojson(batches),
        media_type="application/geo+json",
        headers=build_download_headers("geojson"),
    )
