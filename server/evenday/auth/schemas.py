import re
import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from evenday.account.schemas import MAX_PASSWORD_LENGTH, User
from evenday.schemas import ApiSchema, ResponseSchema

CODE_LENGTH = 6


def _normalize_email(value: str) -> str:
    # test_environment only admits the reserved `.test` domain and skips the DNS lookup.
    address = validate_email(value.strip(), allow_smtputf8=False, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _normalize_code(value: str) -> str:
    """Remove the separators of a pasted code and convert full-width digits."""
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", value))
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return code


class CodeRequest(ApiSchema):
    email: Annotated[
        str,
        Field(max_length=320, json_schema_extra={"format": "email"}),
        AfterValidator(_normalize_email),
    ]


class CodeSignIn(CodeRequest):
    code: Annotated[str, Field(max_length=32), AfterValidator(_normalize_code)]


class PasswordSignIn(CodeRequest):
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class RefreshTokenRequest(ApiSchema):
    refresh_token: str = Field(max_length=1024)


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user: User
