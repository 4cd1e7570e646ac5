from hotwell.heaters.models import Heater
from hotwell.localization import Language, LocalizedText
from hotwell.notifications.service import Notification, NotificationKind

_TITLE = LocalizedText(en="Storm reserve: filling the tank", ja="荒天に備えて満タンにします")
_BODY = LocalizedText(
    en="A storm is forecast. {heater} is heating a full tank tonight, in case the power goes out.",
    ja="荒天の予報が出ています。停電に備え、「{heater}」は今夜タンクを満タンまで沸き上げます。",
)


def create_storm_notification(heater: Heater) -> Notification:
    def compose_text(language: Language) -> tuple[str, str]:
        return _TITLE.format_in(language), _BODY.format_in(language, heater=heater.name)

    return Notification(NotificationKind.STORM_RESERVE, heater, "Automation", compose_text)
