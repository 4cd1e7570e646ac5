from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.localization import LocalizedText
from hotwell.notifications.service import Notification, NotificationKind
from hotwell_adapter.reports import BathState, Capability

_TITLE = LocalizedText(en="Nearly home", ja="もうすぐ帰宅です")
_FILL_BATH = LocalizedText(
    en="Tap to fill the bath at {name}.", ja="タップして、{name}の湯はりを始めましょう。"
)
_HEATER_OFFLINE = LocalizedText(
    en="{name} is offline, so the bath can't be filled from here.",
    ja="{name}はオフラインのため、アプリから湯はりできません。",
)
_BATH_IN_USE = LocalizedText(
    en="The bath at {name} is already on. Tap to check it.",
    ja="{name}のお風呂はすでに運転中です。タップして確認できます。",
)
_WALL_PANEL = LocalizedText(
    en="At {name}, the bath is filled from the wall panel.",
    ja="{name}の湯はりは、リモコンから行ってください。",
)


def create_homecoming_alert(heater: Heater) -> Notification:
    body = _choose_body(heater)
    return Notification(
        NotificationKind.HOMECOMING,
        heater,
        "Home?fillBath=1",
        lambda language: (_TITLE.format_in(language), body.format_in(language, name=heater.name)),
    )


def _choose_body(heater: Heater) -> LocalizedText:
    status = db.session.get_one(HeaterStatus, heater.adapter_id)
    if not status.online:
        return _HEATER_OFFLINE
    if status.bath_state in (BathState.FILLING, BathState.KEEPING_WARM, BathState.REHEATING):
        return _BATH_IN_USE
    return _FILL_BATH if heater.has_capability(Capability.FILL_BATH) else _WALL_PANEL
