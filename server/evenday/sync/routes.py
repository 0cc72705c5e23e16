from apiflask import APIBlueprint
from flask import Response
from pydantic_core import to_json

from evenday.auth.bearer import bearer_auth, get_identity
from evenday.sync import pull, push
from evenday.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

sync_blueprint = APIBlueprint("sync", __name__, url_prefix="/sync")


@sync_blueprint.get("")
@sync_blueprint.auth_required(bearer_auth)
@sync_blueprint.input(PullQuery, location="query", arg_name="query")
@sync_blueprint.output(PullResponse)
def pull_records(query: PullQuery) -> Response:
    """Return a page of the records, tombstones included, that were stored after `since`."""
    page = pull.pull_records(get_identity().user_id, query.since)
    # Records were validated when pushed. Returning a Response skips a second validation.
    return Response(to_json(page), mimetype="application/json")


@sync_blueprint.post("")
@sync_blueprint.auth_required(bearer_auth)
@sync_blueprint.input(PushRequest, arg_name="body")
@sync_blueprint.output(PushResponse)
def push_records(body: PushRequest) -> PushResponse:
    """Store records by last-writer-wins on `updatedAt`, with one result per record."""
    return push.push_records(get_identity(), body)
