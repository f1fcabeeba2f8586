from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dawuro.models import Base, CreatedAt


class VerificationCode(Base):
    """One code request.

    The newest row of an address holds its current code, failure count and lock. Older rows only
    count against the request limits. Each `_hash` column is an HMAC.
    """

    __tablename__ = "verification_codes"
    __table_args__ = (Index(None, "address_hash", "id"), Index(None, "ip_hash", "created_at"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    address_hash: Mapped[bytes]
    ip_hash: Mapped[bytes]
    # NULL once the code is used or locked.
    code_hash: Mapped[bytes | None]
    failure_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)
