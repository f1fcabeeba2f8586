"""Entry point of `celery -A dawuro.worker worker --beat`."""

from dawuro.background import celery_app

celery_app.autodiscover_tasks(
    [
        "dawuro.auth",
        "dawuro.limits",
        "dawuro.media",
        "dawuro.messaging",
        "dawuro.notifications",
        "dawuro.privacy",
        "dawuro.verification",
    ],
    force=True,
)
