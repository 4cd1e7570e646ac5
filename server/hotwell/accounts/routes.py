from apiflask import APIBlueprint

from hotwell.accounts import password_reset, service, sessions
from hotwell.accounts.authentication import get_current_session, token_auth
from hotwell.accounts.models import UserSession
from hotwell.accounts.schemas import (
    PasswordChange,
    ResetConfirmation,
    ResetRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
    UserResponse,
    UserUpdate,
)
from hotwell.database import db
from hotwell.rate_limits import enforce_rate_limit, limit_anonymous_requests

SIGN_IN_LIMIT_PER_EMAIL = "10/5 minutes"
RESET_LIMIT_PER_EMAIL = "5/hour"
PASSWORD_CHANGE_LIMIT_PER_USER = "10/5 minutes"

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@limit_anonymous_requests
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
def sign_up(body: SignUpRequest) -> SessionResponse:
    response = sessions.start_session(service.create_user(body))
    db.session.commit()
    return response


@blueprint.post("/auth/login")
@limit_anonymous_requests
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(SessionResponse)
def sign_in(body: SignInRequest) -> SessionResponse:
    enforce_rate_limit(SIGN_IN_LIMIT_PER_EMAIL, "sign-in", body.email)
    response = sessions.start_session(service.authenticate_user(body))
    db.session.commit()
    return response


@blueprint.post("/auth/refresh")
@blueprint.auth_required(token_auth)
@blueprint.output(SessionResponse)
def renew_token() -> SessionResponse:
    response = sessions.renew_session(get_current_session())
    db.session.commit()
    return response


@blueprint.post("/auth/logout")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    sessions.revoke_sessions(UserSession.id == get_current_session().id)
    db.session.commit()
    return ""


@blueprint.post("/auth/reset")
@limit_anonymous_requests
@blueprint.input(ResetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_password_reset(body: ResetRequest) -> str:
    enforce_rate_limit(RESET_LIMIT_PER_EMAIL, "reset", body.email)
    password_reset.send_reset_code(body.email)
    db.session.commit()
    return ""


@blueprint.post("/auth/reset/confirm")
@limit_anonymous_requests
@blueprint.input(ResetConfirmation, arg_name="body")
@blueprint.output(SessionResponse)
def confirm_password_reset(body: ResetConfirmation) -> SessionResponse:
    response = sessions.start_session(password_reset.reset_password(body))
    db.session.commit()
    return response


@blueprint.get("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(UserResponse)
def get_user() -> UserResponse:
    return UserResponse.model_validate(get_current_session().user)


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(UserUpdate, arg_name="body")
@blueprint.output(UserResponse)
def update_user(body: UserUpdate) -> UserResponse:
    user = get_current_session().user
    service.update_user(user, body)
    db.session.commit()
    return UserResponse.model_validate(user)


@blueprint.put("/me/password")
@blueprint.auth_required(token_auth)
@blueprint.input(PasswordChange, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: PasswordChange) -> str:
    session = get_current_session()
    enforce_rate_limit(PASSWORD_CHANGE_LIMIT_PER_USER, "password-change", session.user_id)
    service.change_password(session, body)
    db.session.commit()
    return ""
