import type * as en from "@/i18n/en/watch-over";
import type { Translation } from "@/i18n/translation";

export const watchOver: Translation<typeof en.watchOver> = {
  title: "見守り",
  off: "オフ",
  summary_other: "{{time}} · 通知先 {{count}}人",
  introduction: "家でお湯が使われたかどうかを、1日1回、選んだ方にお知らせします。",
  askToTurnOn:
    "家でお湯が使われたかどうかを毎日お知らせする機能です。オーナーかメンバーに、オンにするよう依頼してください。",
  turnOn: "見守りをオンにする",
  turnedOn: "見守りをオンにしました",
  turnedOff: "見守りをオフにしました",
  edit: "時刻・通知先を変更",
  time: "毎日の確認時刻",
  timeHint: "給湯機のある場所の時刻です。前回の確認以降の使用をお知らせします。",
  recipients: "通知先",
  recipientsHint:
    "スマートフォンに通知できない方にはメールでお知らせします。ほかの方を追加するには、設定から招待してください。",
  notForEmergencies: "見守りは緊急通報の代わりにはなりません。心配なときは直接連絡してください。",
  you: "{{name}}（あなた）",
  channel: {
    push: "通知でお知らせ",
    email: "メールでお知らせ",
  },
  sendToMe: "自分にもお知らせする",
  noRecipients: "現在、通知先がいません。確認は続きますが、結果はここにのみ表示されます。",
  nextCheck: "次の確認：{{moment}}",
  showEarlier: "以前の結果",
  showFewer: "折りたたむ",
  result: {
    used: "お湯の使用あり",
    remoteBathOnly: "遠隔の湯はりのみ",
    notUsed: "お湯の使用なし",
    offline: "給湯機がオフライン — 状況不明",
    dataGap: "状況不明",
  },
  away: "留守中",
  late: "遅れて通知",
  dataGap: "一部データなし",
  lastUse: "最後の使用 {{moment}}",
};

export const watchOverErrors: Translation<typeof en.watchOverErrors> = {
  recipientsRequired: "通知先を1人以上選んでください。",
  recipientNotInHousehold: "選んだ方は家族から外れています。選び直してください。",
};
