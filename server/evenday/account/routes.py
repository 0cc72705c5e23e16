from apiflask import APIBlueprint, EmptySchema

from evenday.account import service
from evenday.account.schemas import AccountUpdate, PasswordUpdate, User
from evenday.auth.bearer import bearer_auth, get_identity
from evenday.auth.rate_limits import sign_in_limit_per_client

account_blueprint = APIBlueprint("account", __name__, url_prefix="/account")


@account_blueprint.get("")
@account_blueprint.auth_required(bearer_auth)
@account_blueprint.output(User)
def get_account() -> User:
    """Return the signed-in user."""
    return service.get_user(get_identity().user_id)


@account_blueprint.patch("")
@account_blueprint.auth_required(bearer_auth)
@account_blueprint.input(AccountUpdate, arg_name="body")
@account_blueprint.output(User)
def update_account(body: AccountUpdate) -> User:
    """Update the given fields of the signed-in user."""
    return service.update_user(get_identity(), body)


@account_blueprint.delete("")
@account_blueprint.auth_required(bearer_auth)
@account_blueprint.output(EmptySchema, status_code=204)
def delete_account() -> str:
    """Disable the account and schedule its erasure."""
    service.request_deletion(get_identity())
    return ""


@account_blueprint.put("/password")
@sign_in_limit_per_client
@account_blueprint.auth_required(bearer_auth)
@account_blueprint.input(PasswordUpdate, arg_name="body")
@account_blueprint.output(EmptySchema, status_code=204)
def set_password(body: PasswordUpdate) -> str:
    """Set the password and revoke the user's other sessions."""
    service.set_password(get_identity(), body.password)
    return ""
