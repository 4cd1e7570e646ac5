from hotwell.heaters.access import Permission
from hotwell.heaters.models import Heater
from hotwell.localization import Language, LocalizedText
from hotwell.notifications.service import Notification, NotificationKind, notify_household
from hotwell_adapter.reports import Capability

_TITLE = LocalizedText("Hot water is running low", "お湯が少なくなっています")
_BODY = LocalizedText(
    "{name} has {remaining_l} L left, and a bath needs about {usual_bath_l} L. {next_step}",
    "{name}の残りは{remaining_l} Lです。湯はりには約{usual_bath_l} L必要です。{next_step}",
)
_TAP = LocalizedText("Tap to heat more.", "タップして沸き増しできます。")
_WALL_PANEL = LocalizedText("Use the wall panel to heat more.", "リモコンで沸き増ししてください。")


def notify_tank_low(heater: Heater, remaining_l: int, usual_bath_l: int) -> None:
    next_step = _TAP if heater.has_capability(Capability.EXTRA_HEAT) else _WALL_PANEL

    def compose_text(language: Language) -> tuple[str, str]:
        return _TITLE.format_in(language), _BODY.format_in(
            language,
            name=heater.name,
            remaining_l=remaining_l,
            usual_bath_l=usual_bath_l,
            next_step=next_step.format_in(language),
        )

    notification = Notification(NotificationKind.TANK_LOW, heater, "Home?extraHeat=1", compose_text)
    notify_household(notification, Permission.OPERATE)
