"""Signed tokens. The audience keeps a token of one kind from being accepted as another."""

from datetime import datetime
from functools import cache
from typing import TypeVar

import jwt
from pydantic import BaseModel

from dawuro.settings import get_settings

ALGORITHM = "HS256"

Claims = TypeVar("Claims", bound=BaseModel)


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(claims: BaseModel, audience: str, expires_at: datetime | None = None) -> str:
    payload = {**claims.model_dump(mode="json"), "aud": audience}
    if expires_at is not None:
        payload["exp"] = expires_at
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(token: str, audience: str, claims_class: type[Claims]) -> Claims | None:
    """Return the claims, or None if `token` is malformed, forged, expired or of another kind."""
    try:
        payload = jwt.decode(token, get_signing_key(), algorithms=[ALGORITHM], audience=audience)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None
    return claims_class.model_validate(payload)
