from alembic import context

import dawuro.main  # noqa: F401 (importing the application registers every model)
from dawuro.database import get_engine
from dawuro.models import Base

# PostGIS and the development broker create these tables.
FOREIGN_TABLES = {"spatial_ref_sys", "kombu_message", "kombu_queue"}

with get_engine().connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=lambda name, object_type, parent_names: name not in FOREIGN_TABLES,
    )
    with context.begin_transaction():
        context.run_migrations()
