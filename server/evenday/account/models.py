from datetime import date, datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from evenday.database import Base, UtcDateTime, UuidText, generate_id


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UuidText] = mapped_column(primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(UtcDateTime)
    eligible_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    disclaimer_accepted_at: Mapped[datetime | None] = mapped_column(UtcDateTime)
    baseline_start: Mapped[date | None]
    timezone: Mapped[str] = mapped_column(default="UTC")
    deletion_requested_at: Mapped[datetime | None] = mapped_column(UtcDateTime, index=True)
    # The highest server_timestamp among this user's records.
    last_server_timestamp: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
