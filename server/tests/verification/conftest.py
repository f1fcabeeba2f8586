from tests.verification.fixtures import read_code

__all__ = ["read_code"]
