from datetime import UTC, datetime

from evenday.account.models import UserRow
from evenday.account.schemas import AccountUpdate, User
from evenday.auth.models import SessionRow
from evenday.auth.passwords import hash_password
from evenday.auth.sessions import delete_sessions, lock_user
from evenday.auth.sockets import disconnect_sockets
from evenday.auth.tokens import Identity
from evenday.database import begin_write, db


def get_user(user_id: str) -> User:
    return User.model_validate(db.session.get_one(UserRow, user_id))


def update_user(identity: Identity, update: AccountUpdate) -> User:
    with begin_write():
        user = lock_user(identity)
        for field_name, value in update.model_dump(exclude_unset=True, by_alias=False).items():
            setattr(user, field_name, value)
    return User.model_validate(user)


def set_password(identity: Identity, password: str) -> None:
    """Store the hash of `password` and revoke every session except that of `identity`."""
    password_hash = hash_password(password)
    with begin_write():
        lock_user(identity).password_hash = password_hash
        socket_ids = delete_sessions(
            SessionRow.user_id == identity.user_id, SessionRow.id != identity.session_id
        )
    disconnect_sockets(socket_ids)


def request_deletion(identity: Identity) -> None:
    """Disable the account, its tokens and its sockets. The periodic sweep erases its rows."""
    with begin_write():
        lock_user(identity).deletion_requested_at = datetime.now(UTC)
        socket_ids = delete_sessions(SessionRow.user_id == identity.user_id)
    disconnect_sockets(socket_ids)
