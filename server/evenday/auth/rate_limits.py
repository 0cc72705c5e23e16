"""Rate limit decorators. Each decorated route counts its own requests."""

from flask import current_app, request
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from evenday.auth.schemas import CodeRequest
from evenday.extensions import limiter


def _get_address_key() -> str:
    """Return the body's normalised email, so that all spellings of an address share a counter."""
    try:
        return CodeRequest.model_validate(request.get_json(force=True, silent=True)).email
    except ValidationError:
        return get_remote_address()


code_limit_per_address = limiter.limit(
    lambda: current_app.config["CODE_LIMIT_PER_ADDRESS"], key_func=_get_address_key
)
code_limit_per_client = limiter.limit(lambda: current_app.config["CODE_LIMIT_PER_CLIENT"])
sign_in_limit_per_address = limiter.limit(
    lambda: current_app.config["SIGN_IN_LIMIT_PER_ADDRESS"], key_func=_get_address_key
)
sign_in_limit_per_client = limiter.limit(lambda: current_app.config["SIGN_IN_LIMIT_PER_CLIENT"])
