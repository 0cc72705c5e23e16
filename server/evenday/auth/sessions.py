"""Creation, refresh token rotation and revocation of sessions."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime

from sqlalchemy import ColumnElement, delete, select

from evenday.account.models import UserRow
from evenday.auth.models import SessionRow, SocketRow
from evenday.auth.schemas import TokenPair
from evenday.auth.sockets import disconnect_sockets
from evenday.auth.tokens import REFRESH_TOKEN_LIFETIME, Identity, decode_token, encode_token_pair
from evenday.database import begin_write, db
from evenday.errors import ApiError

ACCOUNT_DELETED_MESSAGE = "The account was deleted and its data is being erased."


def create_session(user_id: str) -> TokenPair:
    """Add a session to the current write transaction."""
    session = SessionRow(user_id=user_id, expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return encode_token_pair(Identity(user_id, session.id, session.used_generation))


def authenticate_token(access_token: str) -> Identity | None:
    """Return None if `access_token` is invalid or its session was revoked."""
    identity = decode_token(access_token, "access")
    return identity if identity and _has_session(identity) else None


def lock_user(identity: Identity) -> UserRow:
    """Serialise the user's writes, and refuse a session revoked while waiting for the lock."""
    user = db.session.get(UserRow, identity.user_id, with_for_update=True)
    if user is None or not _has_session(identity):
        raise ApiError(401, "unauthorized", "The session was revoked.")
    return user


def refresh_session(refresh_token: str) -> TokenPair:
    """Issue the next generation of tokens.

    A refresh token is valid until its successor is used, so a request whose response was lost
    can be repeated. Reuse after that indicates a copied token and revokes the session.
    """
    invalid_token_error = ApiError(
        401, "invalid_refresh_token", "refreshToken is invalid, expired or revoked."
    )
    identity = decode_token(refresh_token, "refresh")
    if identity is None:
        raise invalid_token_error

    with begin_write():
        user = db.session.get(UserRow, identity.user_id)
        if user and user.deletion_requested_at:
            raise ApiError(401, "account_deleted", ACCOUNT_DELETED_MESSAGE)
        session = db.session.get(SessionRow, identity.session_id, with_for_update=True)
        if session and identity.generation >= session.used_generation:
            session.used_generation = identity.generation
            session.expires_at = datetime.now(UTC) + REFRESH_TOKEN_LIFETIME
            return encode_token_pair(replace(identity, generation=identity.generation + 1))

    _revoke_sessions(SessionRow.id == identity.session_id)
    raise invalid_token_error


def end_session(refresh_token: str) -> None:
    """Revoke the session of `refresh_token`. An invalid token has no session to revoke."""
    if identity := decode_token(refresh_token, "refresh"):
        _revoke_sessions(SessionRow.id == identity.session_id)


def revoke_expired_sessions() -> None:
    _revoke_sessions(SessionRow.expires_at <= datetime.now(UTC))


def delete_sessions(*conditions: ColumnElement[bool]) -> Sequence[str]:
    """Delete sessions in the current write transaction and return the ids of their sockets."""
    socket_ids = db.session.scalars(select(SocketRow.id).join(SessionRow).where(*conditions)).all()
    db.session.execute(delete(SessionRow).where(*conditions))
    return socket_ids


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    with begin_write():
        socket_ids = delete_sessions(condition)
    disconnect_sockets(socket_ids)


def _has_session(identity: Identity) -> bool:
    query = select(SessionRow.id).where(SessionRow.id == identity.session_id)
    return db.session.scalar(query) is not None
