"""Last-writer-wins storage of a batch of records, in one transaction."""

import time
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import exists, select

from evenday.account.models import UserRow
from evenday.auth.sessions import lock_user
from evenday.auth.tokens import Identity
from evenday.database import begin_write, db, upsert_rows
from evenday.errors import ApiError, ErrorDetail
from evenday.schemas import format_instant
from evenday.sync.collections import COLLECTIONS, Collection, JsonObject
from evenday.sync.models import ActivityEntryRow, CategoryRow
from evenday.sync.records import Record
from evenday.sync.schemas import PushRequest, PushResponse, PushResult, RecordSet
from evenday.sync.sockets import emit_pull_due
from evenday.sync.validation import find_record_id, validate_record

MAX_PUSH_RECORDS = 500


def push_records(identity: Identity, batch: PushRequest) -> PushResponse:
    record_count = sum(len(items) for _field_name, items in batch)
    if record_count > MAX_PUSH_RECORDS:
        message = f"The push has {record_count} records; the limit is {MAX_PUSH_RECORDS}."
        raise ApiError(413, "too_many_records", message)

    with begin_write():
        user = lock_user(identity)
        previous_timestamp = user.last_server_timestamp
        writer = _BatchWriter(user)
        for collection in COLLECTIONS:
            if items := getattr(batch, to_snake(collection.name)):
                writer.write_records(collection, writer.validate_items(collection, items))
        if batch.categories or batch.activity_entries:
            writer.restore_categories_in_use()
        user.last_server_timestamp = writer.last_timestamp
        response = writer.build_response()

    if writer.last_timestamp > previous_timestamp:
        emit_pull_due(identity.user_id)
    return response


class _BatchWriter:
    """Writes the records of a locked user and accumulates the response."""

    def __init__(self, user: UserRow) -> None:
        self.last_timestamp = user.last_server_timestamp
        self._user_id = user.id
        self._results: list[PushResult] = []
        # Ids of the records whose stored version the response returns, by collection name.
        self._returned_ids: defaultdict[str, set[str]] = defaultdict(set)

    def validate_items(self, collection: Collection, items: Sequence[object]) -> dict[int, Record]:
        """Refuse the invalid items and return the others by index."""
        category_query = select(CategoryRow.id).where(CategoryRow.user_id == self._user_id)
        category_ids = set(map(UUID, db.session.scalars(category_query)))
        records: dict[int, Record] = {}
        for index, item in enumerate(items):
            outcome = validate_record(collection.schema, item, category_ids)
            if isinstance(outcome, ErrorDetail):
                self._results.append(
                    PushResult(
                        collection=collection.name,
                        index=index,
                        id=find_record_id(item),
                        status="refused",
                        error=outcome,
                    )
                )
            else:
                records[index] = outcome
        return records

    def write_records(self, collection: Collection, records: dict[int, Record]) -> None:
        """Store each record that is newer than its stored version. The stored one wins a tie."""
        versions = self._read_versions(collection, [str(record.id) for record in records.values()])
        rows: dict[str, JsonObject] = {}
        for index, record in records.items():
            record_id, version = str(record.id), format_instant(record.updated_at)
            is_newer = record_id not in versions or version > versions[record_id]
            if is_newer:
                versions[record_id] = version
                timestamp = self._allocate_timestamp()
                rows[record_id] = collection.build_row(record, self._user_id, timestamp)
            else:
                self._returned_ids[collection.name].add(record_id)
            self._results.append(
                PushResult(
                    collection=collection.name,
                    index=index,
                    id=record_id,
                    status="accepted" if is_newer else "superseded",
                )
            )
        upsert_rows(collection.model, list(rows.values()))

    def restore_categories_in_use(self) -> None:
        """Archive each deleted category that has a live entry, whichever of them arrived first."""
        has_live_entry = exists().where(
            ActivityEntryRow.user_id == CategoryRow.user_id,
            ActivityEntryRow.category_id == CategoryRow.id,
            ~ActivityEntryRow.deleted,
        )
        query = select(CategoryRow).where(
            CategoryRow.user_id == self._user_id, CategoryRow.deleted, has_live_entry
        )
        for category in db.session.scalars(query).all():
            category.deleted = False
            category.archived = True
            category.server_timestamp = self._allocate_timestamp()
            self._returned_ids["categories"].add(category.id)

    def build_response(self) -> PushResponse:
        stored = {collection.name: self._read_returned(collection) for collection in COLLECTIONS}
        names = list(stored)
        results = sorted(
            self._results, key=lambda result: (names.index(result.collection), result.index)
        )
        return PushResponse(results=results, stored=RecordSet.model_validate(stored))

    def _allocate_timestamp(self) -> int:
        self.last_timestamp = max(time.time_ns() // 1000, self.last_timestamp + 1)
        return self.last_timestamp

    def _read_versions(self, collection: Collection, record_ids: list[str]) -> dict[str, str]:
        """Return the stored `updated_at` of each existing record, by id."""
        model = collection.model
        query = select(model.id, model.updated_at).where(
            model.user_id == self._user_id, model.id.in_(record_ids)
        )
        return {row.id: row.updated_at for row in db.session.execute(query)}

    def _read_returned(self, collection: Collection) -> list[JsonObject]:
        record_ids = self._returned_ids[collection.name]
        if not record_ids:
            return []
        return collection.read_records(self._user_id, collection.model.id.in_(record_ids))
