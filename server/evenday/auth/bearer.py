"""Bearer token authentication for routes."""

from typing import cast

from apiflask import HTTPTokenAuth

from evenday.auth.sessions import authenticate_token
from evenday.auth.tokens import Identity

bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(authenticate_token)


def get_identity() -> Identity:
    """Return the caller of a route that is decorated with `auth_required(bearer_auth)`."""
    return cast(Identity, bearer_auth.current_user)
