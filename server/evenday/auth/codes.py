"""One-time sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from flask import current_app, render_template
from flask_mail import Message
from sqlalchemy import delete

from evenday.auth.models import SignInCodeRow
from evenday.auth.schemas import CODE_LENGTH
from evenday.database import begin_write, db, upsert_rows
from evenday.errors import ApiError
from evenday.extensions import mail

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5


def send_code(email: str) -> None:
    """Mail a new code to `email`. It replaces an earlier code only if SMTP accepts it."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    body = render_template("sign_in_code.txt", code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
    try:
        mail.send(Message("Your Evenday sign-in code", recipients=[email], body=body))
    except OSError as error:
        # The text of an SMTP error can quote the recipient, so only its type is logged.
        current_app.logger.error("SMTP delivery failed with %s", type(error).__name__)
        raise ApiError(
            503, "mail_unavailable", "The SMTP server did not accept the message."
        ) from error

    row = {
        "email": email,
        "code_hash": _hash_code(email, code),
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    with begin_write():
        upsert_rows(SignInCodeRow, [row])


def consume_code(email: str, code: str) -> bool:
    """Count an attempt in the current write transaction, and delete the code if it matches."""
    row = db.session.get(SignInCodeRow, email, with_for_update=True)
    if row is None or row.expires_at <= datetime.now(UTC) or row.attempt_count >= MAX_CODE_ATTEMPTS:
        raise ApiError(401, "code_expired", "email has no active code. Request a new one.")
    if not hmac.compare_digest(row.code_hash, _hash_code(email, code)):
        row.attempt_count += 1
        return False
    db.session.delete(row)
    return True


def delete_expired_codes() -> None:
    is_expired = SignInCodeRow.expires_at <= datetime.now(UTC)
    with begin_write():
        db.session.execute(delete(SignInCodeRow).where(is_expired))


def _hash_code(email: str, code: str) -> str:
    # The hash is keyed, because an unkeyed hash of 6 digits is reversed by enumeration.
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
