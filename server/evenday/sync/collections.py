"""The six synced collections, each of which pairs a record schema with its table."""

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, select

from evenday.database import db
from evenday.sync import models, records
from evenday.sync.schemas import CollectionName

JsonObject = dict[str, object]


class Collection:
    def __init__(
        self, name: CollectionName, schema: type[records.Record], model: type[models.RecordRow]
    ) -> None:
        self.name = name
        self.schema = schema
        self.model = model
        self._json_keys_by_column = {name: to_camel(name) for name in schema.model_fields}
        self._query = select(*(model.__table__.columns[name] for name in schema.model_fields))

    def build_row(self, record: records.Record, user_id: str, server_timestamp: int) -> JsonObject:
        values = record.model_dump(mode="json")
        row = {column: values[key] for column, key in self._json_keys_by_column.items()}
        return {**row, "user_id": user_id, "server_timestamp": server_timestamp}

    def read_records(self, user_id: str, *conditions: ColumnElement[bool]) -> list[JsonObject]:
        """Return the user's records that match `conditions`, in their JSON form."""
        rows = db.session.execute(self._query.where(self.model.user_id == user_id, *conditions))
        json_keys = list(self._json_keys_by_column.values())
        return [dict(zip(json_keys, row, strict=True)) for row in rows.all()]


# Categories are first, so that a push stores them before the records that refer to them.
COLLECTIONS = (
    Collection("categories", records.Category, models.CategoryRow),
    Collection("goals", records.Goal, models.GoalRow),
    Collection("activityEntries", records.ActivityEntry, models.ActivityEntryRow),
    Collection("painEntries", records.PainEntry, models.PainEntryRow),
    Collection("plans", records.Plan, models.PlanRow),
    Collection("reminders", records.Reminder, models.ReminderRow),
)
