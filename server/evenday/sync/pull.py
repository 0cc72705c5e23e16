"""Paged reads of the records written after a server timestamp."""

from sqlalchemy import select, union_all

from evenday.account.models import UserRow
from evenday.database import db
from evenday.sync.collections import COLLECTIONS, JsonObject

PAGE_SIZE = 1000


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

    page_end = _find_page_end(user_id, since, last_timestamp)
    for collection in COLLECTIONS:
        is_in_page = collection.model.server_timestamp.between(since + 1, page_end)
        page[collection.name] = collection.read_records(user_id, is_in_page)
    return {**page, "nextSince": page_end, "hasMore": page_end < last_timestamp}


def _find_page_end(user_id: str, since: int, last_timestamp: int) -> int:
    """Return the server timestamp of the last record in the page that follows `since`."""
    models = [collection.model for collection in COLLECTIONS]
    timestamps = union_all(
        *(
            select(model.server_timestamp).where(
                model.user_id == user_id, model.server_timestamp.between(since + 1, last_timestamp)
            )
            for model in models
        )
    )
    query = timestamps.order_by("server_timestamp").offset(PAGE_SIZE - 1).limit(1)
    return db.session.scalar(query) or last_timestamp
