from hotwell.localization import Language, LocalizedText
from hotwell.notifications.service import Notification, NotificationKind
from hotwell.reservations.models import Reservation, SkipReason

_SKIPPED_TITLE = LocalizedText(en="{time} bath skipped", ja="{time}の湯はり予約を見送りました")
# The fill may have started if only the heater's answer was lost.
_UNCONFIRMED_TITLE = LocalizedText(
    en="{time} bath not confirmed", ja="{time}の湯はり予約を確認できません"
)
_BODY = LocalizedText(en="{name}: {reason}", ja="{name}：{reason}")
_REASONS = {
    SkipReason.AWAY: LocalizedText(
        en="An away stop is on, so the bath was not filled.",
        ja="留守休止中のため、湯はりしませんでした。",
    ),
    SkipReason.BATH_IN_USE: LocalizedText(
        en="The bath was already in use.", ja="お風呂はすでに運転中でした。"
    ),
    SkipReason.BATH_STATE_UNKNOWN: LocalizedText(
        en="The heater didn't say whether the bath was in use.",
        ja="お風呂の状態を確認できませんでした。",
    ),
    SkipReason.CANCELLED: LocalizedText(
        en="Someone stopped the bath.", ja="お風呂の停止操作がありました。"
    ),
    SkipReason.HEATER_FAULT: LocalizedText(
        en="The heater has a fault. Check the wall panel.",
        ja="給湯機に異常があります。リモコンを確認してください。",
    ),
    SkipReason.HEATER_OFFLINE: LocalizedText(
        en="The heater was offline.", ja="給湯機がオフラインでした。"
    ),
    SkipReason.NOT_CONFIRMED: LocalizedText(
        en="The heater didn't confirm. Check the bath before you fill it again.",
        ja="給湯機から応答がありません。湯はりし直す前にお風呂を確認してください。",
    ),
    SkipReason.NOT_ENOUGH_HOT_WATER: LocalizedText(
        en="There was not enough hot water.", ja="お湯が足りませんでした。"
    ),
    SkipReason.REFUSED: LocalizedText(
        en="The heater refused. Check the wall panel.",
        ja="給湯機が受け付けませんでした。リモコンを確認してください。",
    ),
    SkipReason.TOO_LATE: LocalizedText(
        en="It couldn't be started in time.", ja="時間内に湯はりを始められませんでした。"
    ),
}


def build_skip_notification(reservation: Reservation, reason: SkipReason) -> Notification:
    heater = reservation.heater
    title = _UNCONFIRMED_TITLE if reason is SkipReason.NOT_CONFIRMED else _SKIPPED_TITLE

    def compose_text(language: Language) -> tuple[str, str]:
        return (
            title.format_in(language, time=f"{reservation.ready_at:%H:%M}"),
            _BODY.format_in(
                language, name=heater.name, reason=_REASONS[reason].format_in(language)
            ),
        )

    return Notification(NotificationKind.RESERVATION_SKIPPED, heater, "Reservations", compose_text)
