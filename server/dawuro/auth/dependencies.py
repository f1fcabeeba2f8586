"""Route parameters that identify the caller and check their role."""

from collections.abc import Callable
from typing import Annotated, TypeVar

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from dawuro.auth.sessions import authenticate_user
from dawuro.database import DatabaseSession, run_in_transaction
from dawuro.errors import ApiError, ErrorCode
from dawuro.users.models import User

Argument = TypeVar("Argument")
Result = TypeVar("Result")

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_access_token(credentials: Credentials) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    return credentials.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


async def get_optional_user(credentials: Credentials, session: DatabaseSession) -> User | None:
    """Return None for a guest. An expired token answers 401, so that the app refreshes it."""
    if credentials is None:
        return None
    return await run_in_threadpool(authenticate_user, session, credentials.credentials)


def get_current_user(access_token: AccessToken, session: DatabaseSession) -> User:
    return authenticate_user(session, access_token)


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_posting_user(user: CurrentUser) -> User:
    if user.is_suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "a suspended account cannot post")
    return user


async def get_detached_posting_user(access_token: AccessToken) -> User:
    """Authenticate in a transaction of its own, so that an upload holds no connection."""
    return await get_posting_user(await run_in_transaction(authenticate_user, access_token))


async def get_moderator(user: CurrentUser) -> User:
    if not user.is_moderator:
        raise ApiError(ErrorCode.FORBIDDEN, "route requires the moderator role")
    return user


PostingUser = Annotated[User, Depends(get_posting_user)]
DetachedPostingUser = Annotated[User, Depends(get_detached_posting_user)]
Moderator = Annotated[User, Depends(get_moderator)]


async def run_as_viewer(
    credentials: Credentials,
    function: Callable[[Session, Argument, User | None], Result],
    argument: Argument,
) -> Result:
    """Call `function(session, argument, viewer)`, as a route with `OptionalUser` would.

    For the busiest routes: it switches to a worker thread once, where that route does four times.
    """

    def call_function(session: Session) -> Result:
        viewer = authenticate_user(session, credentials.credentials) if credentials else None
        return function(session, argument, viewer)

    return await run_in_transaction(call_function)
