from typing import Literal

from apiflask import APIBlueprint
from flask import current_app
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from evenday.account.models import UserRow
from evenday.database import db
from evenday.errors import ApiError
from evenday.schemas import ResponseSchema

health_blueprint = APIBlueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"]


@health_blueprint.get("/health")
@health_blueprint.output(Health)
def get_health() -> Health:
    """Report whether the server can query its database."""
    try:
        db.session.execute(select(UserRow.id).limit(1))
    except DBAPIError as error:
        current_app.logger.error("The health query failed: %s", error.orig)
        raise ApiError(
            503, "database_unavailable", "The database is unreachable or not migrated."
        ) from error
    return Health(status="ok")
