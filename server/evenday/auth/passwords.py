"""Argon2 hashing. NFKC makes a password independent of how a keyboard composes its accents."""

from threading import BoundedSemaphore
from unicodedata import normalize

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Each hash allocates 64 MiB.
MAX_CONCURRENT_HASHES = 4

_hasher = PasswordHasher()
_hash_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)


def hash_password(password: str) -> str:
    with _hash_semaphore:
        return _hasher.hash(normalize("NFKC", password))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Equal work keeps the response time from revealing whether an account exists.
        hash_password(password)
        return False
    try:
        with _hash_semaphore:
            return _hasher.verify(password_hash, normalize("NFKC", password))
    except VerifyMismatchError:
        return False
