"""Argon2 hashing. NFKC makes a password independent of how a keyboard composes its accents."""

from unicodedata import normalize

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return _hasher.hash(normalize("NFKC", password))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Equal work keeps the response time from revealing whether an account exists.
        hash_password(password)
        return False
    try:
        return _hasher.verify(password_hash, normalize("NFKC", password))
    except VerifyMismatchError:
        return False
