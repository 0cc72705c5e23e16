from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from evenday.database import Base


class ExerciseRow(Base):
    __tablename__ = "exercises"

    id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(default=1)
    sort_index: Mapped[int]
    is_retired: Mapped[bool] = mapped_column(default=False)
    video_id: Mapped[str | None]
    # A serialised ExerciseContent.
    content: Mapped[dict[str, object]] = mapped_column(JSON)
