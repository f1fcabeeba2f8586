from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters; memory_cost is in KiB.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None takes as long and never matches."""
    return password_context.verify(password, password_hash)
