from apiflask import APIBlueprint, FileSchema
from apiflask.types import ResponsesObjectType
from flask import Response, request, send_from_directory

from evenday.auth.bearer import bearer_auth
from evenday.exercises import service
from evenday.exercises.media import POSTER_SUFFIX, VIDEO_SUFFIX, get_media_directory
from evenday.exercises.schemas import ExerciseList

MEDIA_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
NOT_MODIFIED: ResponsesObjectType = {304: {"description": "If-None-Match has the current ETag"}}
PARTIAL_CONTENT: ResponsesObjectType = {206: {"description": "The bytes in the Range header"}}

exercises_blueprint = APIBlueprint("exercises", __name__, url_prefix="/exercises")


@exercises_blueprint.get("")
@exercises_blueprint.auth_required(bearer_auth)
@exercises_blueprint.output(ExerciseList)
@exercises_blueprint.doc(responses=NOT_MODIFIED)
def list_exercises() -> Response:
    """Return every exercise that is not retired."""
    response = Response(service.list_exercises().model_dump_json(), mimetype="application/json")
    response.add_etag()
    response.make_conditional(request)
    return response


# Media is public: it is the same for every user, and playback can outlast an access token.
@exercises_blueprint.get("/videos/<video_id>")
@exercises_blueprint.output(FileSchema(), content_type="video/mp4")
@exercises_blueprint.doc(responses=PARTIAL_CONTENT)
def get_video(video_id: str) -> Response:
    """Return a video, or a byte range of it."""
    return _send_media(video_id + VIDEO_SUFFIX)


@exercises_blueprint.get("/videos/<video_id>/poster")
@exercises_blueprint.output(FileSchema(), content_type="image/jpeg")
def get_poster(video_id: str) -> Response:
    """Return the poster of a video."""
    return _send_media(video_id + POSTER_SUFFIX)


def _send_media(file_name: str) -> Response:
    return send_from_directory(get_media_directory(), file_name, max_age=MEDIA_MAX_AGE_SECONDS)
