from fastapi import APIRouter, status

from dawuro.auth.dependencies import CurrentUser
from dawuro.database import DatabaseSession
from dawuro.privacy.deletion import request_deletion
from dawuro.privacy.export import build_account_export
from dawuro.privacy.pages import router as pages_router
from dawuro.privacy.schemas import AccountExport

router = APIRouter(tags=["privacy"])
router.include_router(pages_router)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    """Hide the account and its content at once. The purge erases them after 7 days."""
    request_deletion(session, user)


@router.get("/me/export")
def export_account_data(session: DatabaseSession, user: CurrentUser) -> AccountExport:
    return build_account_export(session, user)
