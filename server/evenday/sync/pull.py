"""Paged reads of the records written after a server timestamp."""

from sqlalchemy import bindparam, select, union_all

from evenday.account.models import UserRow
from evenday.database import db
from evenday.sync.collections import COLLECTIONS, JsonObject

PAGE_SIZE = 1000

# Selects the server timestamp of a full page's last record, and no row for a partial page.
PAGE_END_QUERY = (
    union_all(
        *(
            select(collection.model.server_timestamp).where(
                collection.model.user_id == bindparam("user_id"),
                collection.model.server_timestamp.between(bindparam("first"), bindparam("last")),
            )
            for collection in COLLECTIONS
        )
    )
    .order_by("server_timestamp")
    .offset(PAGE_SIZE - 1)
    .limit(1)
)


def pull_records(user_id: str, since: int) -> JsonObject:
    """Return a `PullResponse` in its JSON form, with at most `PAGE_SIZE` records."""
    # Read first and used as the upper bound of every later query, so that a push that commits
    # between two of them falls entirely into the next pull.
    last_timestamp = db.session.execute(
        select(UserRow.last_server_timestamp).where(UserRow.id == user_id)
    ).scalar_one()
    page: JsonObject = {collection.name: [] for collection in COLLECTIONS}
    if since >= last_timestamp:
        return {**page, "nextSince": last_timestamp, "hasMore": False}

    parameters = {"user_id": user_id, "first": since + 1, "last": last_timestamp}
    page_end = db.session.scalar(PAGE_END_QUERY, parameters) or last_timestamp
    for collection in COLLECTIONS:
        is_in_page = collection.model.server_timestamp.between(since + 1, page_end)
        page[collection.name] = collection.read_records(user_id, is_in_page)
    return {**page, "nextSince": page_end, "hasMore": page_end < last_timestamp}
