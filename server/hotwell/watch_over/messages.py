"""The title and body of each watch-over notification."""

from datetime import datetime, timedelta

from hotwell.heaters.models import Heater
from hotwell.localization import Language, LocalizedText
from hotwell.watch_over.evidence import Evidence
from hotwell.watch_over.models import WatchCheck, WatchResult

_UNKNOWN_TITLE = LocalizedText("Heater offline — status unknown", "給湯機がオフライン — 状況不明")
_TITLES = {
    WatchResult.USED: LocalizedText("Hot water used", "お湯の使用がありました"),
    WatchResult.REMOTE_BATH_ONLY: LocalizedText(
        "Hot water used: remote bath only", "お湯の使用：遠隔の湯はりのみ"
    ),
    WatchResult.NOT_USED: LocalizedText("No hot water used today", "今日はお湯の使用がありません"),
    WatchResult.OFFLINE: _UNKNOWN_TITLE,
    WatchResult.DATA_GAP: _UNKNOWN_TITLE,
}
_REMOTE_BATH = LocalizedText(
    "A bath was started from the app or by a reservation at {moment}, which needs nobody at home.",
    "{moment}にアプリまたは予約で湯はりが行われました。在宅でなくても動く操作です。",
)
_EXPLANATIONS = {
    WatchResult.OFFLINE: LocalizedText(
        "The heater isn't reporting, so Hotwell can't tell.",
        "給湯機と通信できないため、確認できません。",
    ),
    WatchResult.DATA_GAP: LocalizedText(
        "No use was recorded, but readings are missing for part of the time.",
        "使用の記録はありませんが、データを取得できなかった時間があります。",
    ),
}
_LAST_USE = LocalizedText("Last used at {moment}.", "最後の使用は{moment}です。")
_NEVER_USED = LocalizedText(
    "No use at home has been recorded yet.", "家での使用はまだ記録されていません。"
)
_AWAY = LocalizedText("The household is marked as away.", "現在、留守休止が設定されています。")
_LATE = LocalizedText(
    "This is the check for {moment}, sent late.", "{moment}の確認結果を遅れてお知らせしています。"
)
_BODY = LocalizedText("{name}: {text}", "{name}：{text}")
_SENTENCE_SEPARATOR = LocalizedText(" ", "")

_TODAY = LocalizedText("{time:%H:%M} today", "今日の{time:%H:%M}")
_YESTERDAY = LocalizedText("{time:%H:%M} yesterday", "昨日の{time:%H:%M}")
_DATED = LocalizedText(
    "{time:%H:%M} on {time.day} {time:%b}", "{time.month}月{time.day}日の{time:%H:%M}"
)

_NO_RECIPIENT_TITLE = LocalizedText(
    "Nobody gets watch-over now", "見守りの通知先がいなくなりました"
)
_NO_RECIPIENT_BODY = LocalizedText(
    "{name}: {member} was the last person to get the daily report. Choose someone in Automation.",
    "{name}：最後の通知先だった{member}さんが外れました。アプリで通知先を選んでください。",
)
_STOPPED_TITLE = LocalizedText("Watch-over has stopped", "見守りの通知が停止しました")
_STOPPED_BODY = LocalizedText(
    "{name}: {member} changed the setting, so you no longer get the daily report.",
    "{name}：{member}さんが設定を変更したため、毎日の見守り通知は届かなくなります。",
)


def compose_report(
    heater: Heater, check: WatchCheck, evidence: Evidence, now: datetime, language: Language
) -> tuple[str, str]:
    def format_sentence(text: LocalizedText, instant: datetime) -> str:
        return text.format_in(language, moment=_format_moment(heater, instant, now, language))

    sentences = []
    if check.is_late:
        sentences.append(format_sentence(_LATE, check.scheduled_at))
    if check.is_away:
        sentences.append(_AWAY.format_in(language))
    if check.result in _EXPLANATIONS:
        sentences.append(_EXPLANATIONS[check.result].format_in(language))
    if check.result is WatchResult.REMOTE_BATH_ONLY and evidence.last_remote_bath_at is not None:
        sentences.append(format_sentence(_REMOTE_BATH, evidence.last_remote_bath_at))
    if check.last_use_at is None:
        sentences.append(_NEVER_USED.format_in(language))
    else:
        sentences.append(format_sentence(_LAST_USE, check.last_use_at))
    text = _SENTENCE_SEPARATOR.format_in(language).join(sentences)
    title = _TITLES[check.result].format_in(language)
    return title, _BODY.format_in(language, name=heater.name, text=text)


def compose_no_recipient_notice(heater: Heater, member: str, language: Language) -> tuple[str, str]:
    body = _NO_RECIPIENT_BODY.format_in(language, name=heater.name, member=member)
    return _NO_RECIPIENT_TITLE.format_in(language), body


def compose_stopped_notice(heater: Heater, member: str, language: Language) -> tuple[str, str]:
    body = _STOPPED_BODY.format_in(language, name=heater.name, member=member)
    return _STOPPED_TITLE.format_in(language), body


def _format_moment(heater: Heater, instant: datetime, now: datetime, language: Language) -> str:
    local_time = instant.astimezone(heater.zone)
    age = now.astimezone(heater.zone).date() - local_time.date()
    text = {timedelta(): _TODAY, timedelta(days=1): _YESTERDAY}.get(age, _DATED)
    return text.format_in(language, time=local_time)
