"""Issues and checks the one-time codes that prove control of an email address or a phone."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.errors import ApiError, ErrorCode
from dawuro.messaging.channels import require_available_channel
from dawuro.messaging.content import CODE_LIFETIME
from dawuro.messaging.service import enforce_daily_code_limit, queue_message, skip_pending_codes
from dawuro.settings import get_settings
from dawuro.users.contacts import Contact, find_user_by_sign_in_contact, list_contacts
from dawuro.users.models import User
from dawuro.verification.messages import CodePurpose, build_code_message
from dawuro.verification.models import VerificationCode

CODE_DIGIT_COUNT = 6
MAX_FAILURE_COUNT = 3
LOCK_DURATION = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_REQUESTS_PER_ADDRESS = 10
ADDRESS_WINDOW = timedelta(days=1)
# Mobile carriers put many subscribers behind one IP address.
MAX_REQUESTS_PER_IP = 100
IP_WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class CodeScope:
    """A code is accepted only for the contact, purpose and account that it was issued for."""

    contact: Contact
    purpose: CodePurpose
    user_id: UUID | None = None


def send_code(session: Session, scope: CodeScope, client_ip: str) -> None:
    queue_code(session, scope, issue_code(session, scope, client_ip))


def send_account_code(session: Session, scope: CodeScope, client_ip: str) -> None:
    """Send a code only if the contact has an account. The limits apply in both cases."""
    code = issue_code(session, scope, client_ip)
    if find_user_by_sign_in_contact(session, scope.contact):
        queue_code(session, scope, code)
    else:
        enforce_daily_code_limit(session, get_settings(), scope.contact.channel)
        # The unsent code still replaces the previous one.
        skip_pending_codes(session, scope.contact.address)


def verify_code(session: Session, scope: CodeScope, code: str) -> VerificationCode:
    """Return the row of `code`, or raise `invalid_code` or `code_locked`.

    Call it before any other write, because a wrong code commits the transaction.
    """
    latest = lock_latest_code(session, scope.contact)
    now = get_current_time()
    if latest is None or latest.code_hash is None or latest.created_at + CODE_LIFETIME <= now:
        raise ApiError(ErrorCode.INVALID_CODE, "address has no valid code")
    if hmac.compare_digest(latest.code_hash, hash_code(scope, code)):
        latest.failure_count = 0
        return latest

    latest.failure_count += 1
    if latest.failure_count == MAX_FAILURE_COUNT:
        latest.code_hash = None
        latest.failure_count = 0
        latest.locked_until = now + LOCK_DURATION
    # Raising rolls back, and the failure must stay counted.
    session.commit()
    require_address_not_locked(latest)
    raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect")


def consume_code(session: Session, scope: CodeScope, code: str) -> None:
    """Call `verify_code`, then invalidate `code`."""
    verify_code(session, scope, code).code_hash = None


def get_code_account(session: Session, scope: CodeScope) -> User:
    """Return the account that a verified code from `send_account_code` controls."""
    user = find_user_by_sign_in_contact(session, scope.contact)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CODE, "address has no valid code")
    return user


def issue_code(session: Session, scope: CodeScope, client_ip: str) -> str:
    require_available_channel(get_settings(), scope.contact.channel)
    address_hash, ip_hash = hash_text(scope.contact.address), hash_text(client_ip)
    acquire_advisory_lock(session, ip_hash)
    latest = lock_latest_code(session, scope.contact)

    if latest is not None and latest.code_hash is not None:
        enforce_resend_interval(latest)
    is_same_address = VerificationCode.address_hash == address_hash
    enforce_request_limit(session, is_same_address, MAX_REQUESTS_PER_ADDRESS, ADDRESS_WINDOW)
    is_same_ip = VerificationCode.ip_hash == ip_hash
    enforce_request_limit(session, is_same_ip, MAX_REQUESTS_PER_IP, IP_WINDOW)

    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    session.add(
        VerificationCode(
            address_hash=address_hash,
            ip_hash=ip_hash,
            code_hash=hash_code(scope, code),
            failure_count=latest.failure_count if latest else 0,
        )
    )
    return code


def queue_code(session: Session, scope: CodeScope, code: str) -> None:
    content = build_code_message(scope.purpose, code)
    queue_message(session, get_settings(), scope.contact.channel, scope.contact.address, content)


def lock_latest_code(session: Session, contact: Contact) -> VerificationCode | None:
    """Serialize the requests for `contact` and return its newest row, or raise `code_locked`."""
    address_hash = hash_text(contact.address)
    acquire_advisory_lock(session, address_hash)
    latest = session.scalar(
        select(VerificationCode)
        .where(VerificationCode.address_hash == address_hash)
        .order_by(VerificationCode.id.desc())
        .limit(1)
    )
    if latest is not None:
        require_address_not_locked(latest)
    return latest


def acquire_advisory_lock(session: Session, digest: bytes) -> None:
    session.execute(select(func.pg_advisory_xact_lock(int.from_bytes(digest[:8], signed=True))))


def require_address_not_locked(latest: VerificationCode) -> None:
    now = get_current_time()
    if latest.locked_until is not None and latest.locked_until > now:
        raise ApiError(
            ErrorCode.CODE_LOCKED,
            f"address is locked after {MAX_FAILURE_COUNT} incorrect codes",
            retry_after=latest.locked_until - now,
        )


def enforce_resend_interval(latest: VerificationCode) -> None:
    elapsed = get_current_time() - latest.created_at
    if elapsed < RESEND_INTERVAL:
        raise ApiError(
            ErrorCode.CODE_RESEND_TOO_SOON,
            f"previous code is less than {RESEND_INTERVAL.total_seconds():.0f} s old",
            retry_after=RESEND_INTERVAL - elapsed,
        )


def enforce_request_limit(
    session: Session, condition: ColumnElement[bool], max_count: int, window: timedelta
) -> None:
    window_start = get_current_time() - window
    request_count, oldest_created_at = session.execute(
        select(func.count(), func.min(VerificationCode.created_at)).where(
            condition, VerificationCode.created_at > window_start
        )
    ).one()
    if request_count >= max_count:
        raise ApiError(
            ErrorCode.CODE_LIMIT_REACHED,
            f"code request limit of {max_count} per {window.total_seconds():.0f} s reached",
            retry_after=oldest_created_at - window_start,
        )


def is_code_of_user(user: User) -> ColumnElement[bool]:
    address_hashes = [hash_text(contact.address) for contact in list_contacts(user)]
    return VerificationCode.address_hash.in_(address_hashes)


def hash_code(scope: CodeScope, code: str) -> bytes:
    return hash_text(f"{scope.purpose} {scope.user_id} {scope.contact.address} {code}")


def hash_text(text: str) -> bytes:
    """Return an HMAC, because a plain hash of a code or a phone number is quick to reverse."""
    key = get_settings().jwt_secret.get_secret_value()
    return hmac.digest(key.encode(), f"verification {text}".encode(), "sha256")
