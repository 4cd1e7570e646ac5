from textwrap import wrap

from hotwell.heaters.models import Role
from hotwell.household.models import Invitation
from hotwell.localization import Language, LocalizedText
from hotwell.mail.service import MailContent, MailLink

_CODE_GROUP_LENGTH = 4
_APP_LINK = "hotwell://invitation?code={code}"

# The subject is a mail header, so it holds no text that a user typed.
_SUBJECT = LocalizedText("You're invited to a household on Hotwell", "Hotwell への招待が届きました")
_INTRODUCTION = LocalizedText(
    "{inviter} has invited you to share the water heater “{heater}” in the Hotwell app.",
    "{inviter} さんから、Hotwell アプリで給湯機「{heater}」を共有する招待が届きました。",
)
_MEMBER_RIGHTS = LocalizedText(
    "As a member, you can see how much hot water is left, fill the bath and change the settings.",
    "メンバーとして、残り湯量の確認、湯はり、設定の変更ができます。",
)
_OPERATING_WATCHER_RIGHTS = LocalizedText(
    "As a watcher, you can see when hot water is used, get a daily report and fill the bath.",
    "見守りメンバーとして、お湯の使用状況の確認、毎日の通知の受け取り、湯はりができます。",
)
_WATCHER_RIGHTS = LocalizedText(
    "As a watcher, you can see when hot water is used and get a daily report.",
    "見守りメンバーとして、お湯の使用状況の確認と、毎日の通知の受け取りができます。",
)
_INSTRUCTION = LocalizedText(
    "Install Hotwell on your phone, and sign in or create an account. Then choose "
    "“I have an invitation” and enter this code. It works once, for {days} days.",
    "スマートフォンに Hotwell をインストールし、ログインまたはアカウントを作成してください。"
    "「招待コードで参加」を選び、次のコードを入力します。コードは{days}日間、1回のみ有効です。",
)
_LINK_LABEL = LocalizedText("Open in the app", "アプリで開く")
_FOOTER = LocalizedText(
    "Anyone with this code can join, so don't forward it. "
    "If you don't know the sender, ignore this e-mail.",
    "コードがあれば誰でも参加できるため、転送しないでください。"
    "お心当たりがない場合は、このメールを破棄してください。",
)


def compose_invitation_content(
    invitation: Invitation, inviter_name: str, code: str, language: Language
) -> MailContent:
    lifetime_days = (invitation.expires_at - invitation.sent_at).days
    grouped_code = "-".join(wrap(code, _CODE_GROUP_LENGTH))
    return MailContent(
        language=language,
        subject=_SUBJECT.format_in(language),
        paragraphs=[
            _INTRODUCTION.format_in(language, inviter=inviter_name, heater=invitation.heater.name),
            _select_rights_text(invitation).format_in(language),
            _INSTRUCTION.format_in(language, days=lifetime_days),
        ],
        code=grouped_code,
        link=MailLink(_LINK_LABEL.format_in(language), _APP_LINK.format(code=grouped_code)),
        footer=_FOOTER.format_in(language),
    )


def _select_rights_text(invitation: Invitation) -> LocalizedText:
    if invitation.role is Role.MEMBER:
        return _MEMBER_RIGHTS
    return _OPERATING_WATCHER_RIGHTS if invitation.is_operation_granted else _WATCHER_RIGHTS
