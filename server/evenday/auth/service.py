"""Sign-in by code and by password."""

from datetime import UTC, datetime

from sqlalchemy import select

from evenday.account.models import UserRow
from evenday.account.schemas import User
from evenday.auth.codes import consume_code
from evenday.auth.passwords import verify_password
from evenday.auth.schemas import SignInResponse
from evenday.auth.sessions import ACCOUNT_DELETED_MESSAGE, create_session
from evenday.database import begin_write, db
from evenday.errors import ApiError


def sign_in_with_code(email: str, code: str) -> SignInResponse:
    """Start a session. The first verified code of an address creates its account."""
    with begin_write():
        if consume_code(email, code):
            return _sign_in_user(_lock_user_by_email(email) or _create_user(email))
    # Raised after the commit, which stores the failed attempt.
    raise ApiError(401, "invalid_code", "code does not match.")


def sign_in_with_password(email: str, password: str) -> SignInResponse:
    password_hash = db.session.scalar(select(UserRow.password_hash).where(UserRow.email == email))
    # Argon2 is slow by design, so it runs without a pooled connection or a lock.
    db.session.close()
    if verify_password(password_hash, password):
        with begin_write():
            user = _lock_user_by_email(email)
            if user and user.password_hash == password_hash:
                return _sign_in_user(user)
    raise ApiError(401, "invalid_credentials", "email and password do not match.")


def _lock_user_by_email(email: str) -> UserRow | None:
    return db.session.scalar(select(UserRow).where(UserRow.email == email).with_for_update())


def _create_user(email: str) -> UserRow:
    user = UserRow(email=email, created_at=datetime.now(UTC))
    db.session.add(user)
    db.session.flush()
    return user


def _sign_in_user(user: UserRow) -> SignInResponse:
    if user.deletion_requested_at is not None:
        raise ApiError(403, "account_deleted", ACCOUNT_DELETED_MESSAGE)
    tokens = create_session(user.id)
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=User.model_validate(user),
    )
