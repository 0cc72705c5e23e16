from apiflask import APIBlueprint, EmptySchema

from evenday.auth import codes, service, sessions
from evenday.auth.rate_limits import (
    code_limit_per_address,
    code_limit_per_client,
    sign_in_limit_per_address,
    sign_in_limit_per_client,
)
from evenday.auth.schemas import (
    CodeRequest,
    CodeSignIn,
    PasswordSignIn,
    RefreshTokenRequest,
    SignInResponse,
    TokenPair,
)

auth_blueprint = APIBlueprint("auth", __name__, url_prefix="/auth", template_folder="templates")


@auth_blueprint.post("/code/request")
@code_limit_per_client
@code_limit_per_address
@auth_blueprint.input(CodeRequest, arg_name="body")
@auth_blueprint.output(EmptySchema, status_code=204)
def request_code(body: CodeRequest) -> str:
    """Mail a one-time code. The response is the same whether or not the account exists."""
    codes.send_code(body.email)
    return ""


@auth_blueprint.post("/code/verify")
@sign_in_limit_per_client
@auth_blueprint.input(CodeSignIn, arg_name="body")
@auth_blueprint.output(SignInResponse)
def verify_code(body: CodeSignIn) -> SignInResponse:
    """Sign in with a one-time code, creating the account if it does not exist."""
    return service.sign_in_with_code(body.email, body.code)


@auth_blueprint.post("/password")
@sign_in_limit_per_client
@sign_in_limit_per_address
@auth_blueprint.input(PasswordSignIn, arg_name="body")
@auth_blueprint.output(SignInResponse)
def verify_password(body: PasswordSignIn) -> SignInResponse:
    """Sign in with a password."""
    return service.sign_in_with_password(body.email, body.password)


@auth_blueprint.post("/refresh")
@auth_blueprint.input(RefreshTokenRequest, arg_name="body")
@auth_blueprint.output(TokenPair)
def refresh_session(body: RefreshTokenRequest) -> TokenPair:
    """Exchange a refresh token for a new token pair."""
    return sessions.refresh_session(body.refresh_token)


@auth_blueprint.post("/sign-out")
@auth_blueprint.input(RefreshTokenRequest, arg_name="body")
@auth_blueprint.output(EmptySchema, status_code=204)
def end_session(body: RefreshTokenRequest) -> str:
    """Revoke the session of a refresh token. The call is idempotent."""
    sessions.end_session(body.refresh_token)
    return ""
