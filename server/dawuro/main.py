"""Entry point of `uvicorn dawuro.main:create_app --factory`."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from dawuro.activity.router import router as activity_router
from dawuro.auth.router import router as auth_router
from dawuro.blocks.router import router as blocks_router
from dawuro.body_limit import BodyLimitMiddleware
from dawuro.cache_control import NoStoreMiddleware
from dawuro.error_handlers import add_error_handlers
from dawuro.errors import ErrorResponse
from dawuro.health import router as health_router
from dawuro.log_redaction import install_log_redaction
from dawuro.media.router import router as media_router
from dawuro.messaging.router import router as messaging_router
from dawuro.moderation.router import router as moderation_router
from dawuro.notifications.router import router as notifications_router
from dawuro.open_data.router import router as open_data_router
from dawuro.pages.router import router as pages_router
from dawuro.places.router import router as places_router
from dawuro.privacy.router import router as privacy_router
from dawuro.realtime.router import router as realtime_router
from dawuro.realtime.router import webhooks as realtime_webhooks
from dawuro.reports.router import router as reports_router
from dawuro.settings import get_settings
from dawuro.statistics.router import router as statistics_router
from dawuro.users.router import router as users_router
from dawuro.verification.router import router as verification_router

GZIP_LEVEL = 6

# Routes match in order: open_data's /reports/export.csv must precede /reports/{id}.
ROUTERS = (
    health_router,
    auth_router,
    verification_router,
    users_router,
    privacy_router,
    blocks_router,
    messaging_router,
    notifications_router,
    media_router,
    open_data_router,
    reports_router,
    activity_router,
    places_router,
    statistics_router,
    moderation_router,
    realtime_router,
    pages_router,
)


def create_app() -> FastAPI:
    install_log_redaction()
    settings = get_settings()
    app = FastAPI(
        title="Dawuro",
        version=version("dawuro"),
        # The route function's name becomes the generated client's function name.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        webhooks=realtime_webhooks,
        # Both documentation pages load their scripts from another host.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    # Skips image, audio and video responses by default.
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
