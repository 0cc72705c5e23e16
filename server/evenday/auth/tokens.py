"""Encoding and decoding of access and refresh tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal

import jwt
from flask import current_app

from evenday.auth.schemas import TokenPair

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class Identity:
    """The claims of a token. `generation` counts the session's refreshes."""

    user_id: str
    session_id: str
    generation: int


def encode_token_pair(identity: Identity) -> TokenPair:
    return TokenPair(
        access_token=_encode_token(identity, "access", ACCESS_TOKEN_LIFETIME),
        refresh_token=_encode_token(identity, "refresh", REFRESH_TOKEN_LIFETIME),
    )


def decode_token(token: str, token_type: TokenType) -> Identity | None:
    """Return None if `token` is malformed, forged, expired or not of `token_type`."""
    if not token.isascii():
        return None
    try:
        claims = jwt.decode(
            token,
            _load_key(),
            algorithms=[ALGORITHM],
            audience=token_type,
            # The issuing machine's clock may be ahead of this one's.
            options={"verify_iat": False},
        )
    except jwt.InvalidTokenError:
        return None
    return Identity(claims["sub"], claims["sid"], claims["generation"])


def _encode_token(identity: Identity, token_type: TokenType, lifetime: timedelta) -> str:
    now = datetime.now(UTC)
    claims = {
        "aud": token_type,
        "sub": identity.user_id,
        "sid": identity.session_id,
        "generation": identity.generation,
        "iat": now,
        "exp": now + lifetime,
    }
    return jwt.encode(claims, _load_key(), ALGORITHM)


def _load_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], ALGORITHM)
