"""Entry point of `celery -A dawuro.worker worker --beat`."""

from dawuro.background import celery_app
from dawuro.log_redaction import install_log_redaction
from dawuro.settings import get_settings

install_log_redaction()

# Tasks mostly wait on the network, and each holds at most one pooled connection.
celery_app.conf.update(
    worker_pool="threads",
    worker_concurrency=get_settings().database_pool_size,
    worker_prefetch_multiplier=1,
)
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
