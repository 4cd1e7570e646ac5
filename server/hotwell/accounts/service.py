from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hotwell.accounts.errors import AccountErrorCode
from hotwell.accounts.models import PasswordReset, User, UserSession
from hotwell.accounts.passwords import hash_password, verify_password
from hotwell.accounts.schemas import PasswordChange, SignInRequest, SignUpRequest, UserUpdate
from hotwell.accounts.sessions import revoke_sessions
from hotwell.accounts.signals import user_renamed
from hotwell.database import db
from hotwell.errors import ApiError, ConflictError, InvalidFieldError
from hotwell.services import get_now


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def create_user(request: SignUpRequest) -> User:
    user = db.session.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=hash_password(request.password),
            display_name=request.display_name,
            language=request.language,
            created_at=get_now(),
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError(AccountErrorCode.EMAIL_TAKEN, "An account with this email exists")
    return user


def authenticate_user(request: SignInRequest) -> User:
    user = find_user(request.email)
    is_password_correct = verify_password(user.password_hash if user else None, request.password)
    if user is None or not is_password_correct:
        raise ApiError(401, AccountErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return user


def update_user(user: User, update: UserUpdate) -> None:
    user.language = update.language or user.language
    if update.display_name is not None:
        user.display_name = update.display_name
        user_renamed.send(user)


def change_password(session: UserSession, change: PasswordChange) -> None:
    """Revokes the user's other sessions and any reset code."""
    user = session.user
    if not verify_password(user.password_hash, change.current_password):
        raise InvalidFieldError(
            "currentPassword", "is incorrect", AccountErrorCode.INCORRECT_PASSWORD
        )
    user.password_hash = hash_password(change.new_password)
    db.session.execute(delete(PasswordReset).filter_by(user_id=user.id))
    revoke_sessions((UserSession.user_id == user.id) & (UserSession.id != session.id))
