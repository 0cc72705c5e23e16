from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from evenday.database import Base, UtcDateTime, UuidText, generate_id


class SignInCodeRow(Base):
    """The latest one-time code of an address, which may have no account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime)
    attempt_count: Mapped[int]


class SessionRow(Base):
    """One sign-in on one device. Its tokens are valid only while this row exists."""

    __tablename__ = "sessions"

    id: Mapped[UuidText] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UuidText] = mapped_column(ForeignKey("users.id"), index=True)
    # The highest refresh token generation that the device has presented.
    used_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime)


class SocketRow(Base):
    """An open socket, stored so that any server process can disconnect it."""

    __tablename__ = "sockets"

    id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UuidText] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
