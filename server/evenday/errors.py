"""The API's single error shape: `{"error": {"code", "message", "fields"?}}`."""

from typing import Literal

from apiflask import HTTPError
from flask import Response

from evenday.schemas import ApiSchema

ErrorCode = Literal[
    "account_deleted",
    "code_expired",
    "database_unavailable",
    "future_time",
    "https_required",
    "internal_error",
    "invalid_code",
    "invalid_credentials",
    "invalid_refresh_token",
    "mail_unavailable",
    "malformed_request",
    "method_not_allowed",
    "not_found",
    "rate_limited",
    "request_too_large",
    "too_many_records",
    "too_many_sockets",
    "unauthorized",
    "unknown_category",
    "validation_failed",
]

# Codes for the errors that Flask and its extensions raise.
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
}


class ErrorDetail(ApiSchema):
    code: ErrorCode
    message: str
    fields: dict[str, list[str]] | None = None


class ErrorResponse(ApiSchema):
    error: ErrorDetail


class ApiError(HTTPError):
    """An error with a stable `code`, which the app maps to its own text."""

    def __init__(self, status_code: int, code: ErrorCode, message: str) -> None:
        super().__init__(status_code, message)
        self.code = code


def format_http_error(error: HTTPError) -> Response:
    code = (
        error.code
        if isinstance(error, ApiError)
        else ERROR_CODES_BY_STATUS.get(error.status_code, "malformed_request")
    )
    # APIFlask keys validation messages by the location of the input.
    fields = error.detail.get("json") or error.detail.get("query")
    body = ErrorResponse(error=ErrorDetail(code=code, message=str(error.message), fields=fields))
    return Response(
        body.model_dump_json(exclude_none=True),
        status=error.status_code,
        headers=dict(error.headers),
        mimetype="application/json",
    )
