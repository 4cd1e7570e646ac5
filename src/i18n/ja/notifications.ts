import type * as en from "@/i18n/en/notifications";
import type { Translation } from "@/i18n/translation";

export const notifications: Translation<typeof en.notifications> = {
  title: "通知",
  scope: "ご自身のすべての端末に適用されます。",
  enabledCount: "{{total}}件中{{enabled}}件がオン",
  offOnPhone: "この端末ではオフ",
  offDetail: "お風呂が沸いたときや、給湯機の異常をお知らせできません。",
  allow: "通知を許可する",
  registrationFailed: "この端末の通知を設定できませんでした。通知が届かないことがあります。",
  signInToJoin: "参加するには、ログインするかアカウントを作成してください",
  heaterUnavailable: "この給湯機はアカウントに登録されていません",
  groups: { bath: "お風呂", heater: "給湯機", household: "家族" },
  kinds: {
    bathReady: { title: "湯はり完了", detail: "お風呂が沸いたとき" },
    reservationSkipped: { title: "予約の見送り", detail: "予約を実行できなかったとき" },
    homecoming: { title: "帰宅通知", detail: "自宅に近づいたとき" },
    heaterFault: { title: "給湯機の異常", detail: "エラーが発生したとき" },
    heaterOffline: { title: "給湯機のオフライン", detail: "1時間通信できないとき" },
    tankLow: { title: "残り湯量の低下", detail: "お湯が少なくなったとき" },
    stormReserve: { title: "荒天への備え", detail: "荒天の前に満タンにするとき" },
    watchOver: { title: "見守り通知", detail: "オフのときはメールで届きます" },
    household: { title: "メンバーの参加", detail: "家族が参加したとき" },
  },
  test: {
    send: "テスト通知を送る",
    title: "テスト通知",
    body: "Hotwell の通知はこの端末に届きます。",
    sent: "送信しました。まもなく届きます",
  },
};
