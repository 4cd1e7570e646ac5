from datetime import timedelta
from hmac import compare_digest

from sqlalchemy.dialects.postgresql import insert

from hotwell.accounts.errors import AccountErrorCode
from hotwell.accounts.models import PasswordReset, User, UserSession
from hotwell.accounts.passwords import hash_password
from hotwell.accounts.schemas import ResetConfirmation
from hotwell.accounts.service import find_user
from hotwell.accounts.sessions import revoke_sessions
from hotwell.database import db
from hotwell.errors import InvalidFieldError
from hotwell.localization import LocalizedText
from hotwell.mail.service import MailContent, compose_mail, enqueue_mail
from hotwell.secret_codes import generate_code, hash_code
from hotwell.services import get_now

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5

_SUBJECT = LocalizedText("Reset your Hotwell password", "Hotwell のパスワード再設定")
_GREETING = LocalizedText("Hello {name},", "{name} 様")
_INSTRUCTION = LocalizedText(
    "Enter this code in the app to choose a new password. It works once, for {minutes} minutes.",
    "アプリで次のコードを入力し、新しいパスワードを設定してください。"
    "コードは{minutes}分間、1回のみ有効です。",
)
_FOOTER = LocalizedText(
    "If you didn't ask for this, ignore this e-mail. Your password stays the same.",
    "お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。",
)


def send_reset_code(email: str) -> None:
    """Does nothing for an unknown `email`. A new code replaces the previous one."""
    user = find_user(email)
    if user is None:
        return
    code = generate_code(CODE_LENGTH)
    lifetime = timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": hash_code(code), "attempt_count": 0, "expires_at": get_now() + lifetime}
    db.session.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    content = MailContent(
        language=user.language,
        subject=_SUBJECT.format_in(user.language),
        paragraphs=[
            _GREETING.format_in(user.language, name=user.display_name),
            _INSTRUCTION.format_in(user.language, minutes=CODE_LIFETIME_MINUTES),
        ],
        code=f"{code[:4]}-{code[4:]}",
        footer=_FOOTER.format_in(user.language),
    )
    enqueue_mail(compose_mail(user.email, content), lifetime, user_id=user.id)


def reset_password(confirmation: ResetConfirmation) -> User:
    user = find_user(confirmation.email)
    if user is None or not _consume_code(user, confirmation.code):
        # The failed attempt counts although the request is refused.
        db.session.commit()
        raise InvalidFieldError(
            "code", "is incorrect, used or expired", AccountErrorCode.INVALID_RESET_CODE
        )
    user.password_hash = hash_password(confirmation.password)
    revoke_sessions(UserSession.user_id == user.id)
    return user


def _consume_code(user: User, code: str) -> bool:
    reset = db.session.get(PasswordReset, user.id, with_for_update=True)
    if reset is None or reset.expires_at <= get_now() or reset.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not compare_digest(reset.code_hash, hash_code(code)):
        reset.attempt_count += 1
        return False
    db.session.delete(reset)
    return True
