import type * as en from "@/i18n/en/homecoming";
import type { Translation } from "@/i18n/translation";

export const homecoming: Translation<typeof en.homecoming> = {
  title: "帰宅通知",
  off: "オフ",
  paused: "一時停止中",
  summary: "自宅まで{{distance}}で通知",
  description: "自宅に近づくとお知らせします。帰り道から湯はりを始められます。",
  viewOnly: "湯はりのための通知です。給湯機を操作できる方のみ利用できます。",
  metres: "{{value}} m",
  kilometres: "{{value}} km",
  radius: "自宅からの距離",
  mapLabel: "自宅から半径{{distance}}の範囲",
  shortRadius: "検知に数分かかることがあるため、通知より先に自宅に着く場合があります。",
  limit: "通知は6時間に1回までです。現在地が送信されることはありません。",
  lastAlert: "前回の通知：{{moment}}。通知は6時間に1回までです。",
  setHome: "自宅の場所を設定",
  askOwnerForHome: "先に自宅の場所を設定するよう、オーナーに依頼してください。",
  allowLocation: "位置情報を許可する",
  registrationFailed: "この端末で帰宅の検知を開始できませんでした。",
  notificationsOff: "通知がオフのため、お知らせできません。",
  openNotifications: "通知の設定",
  location: "位置情報",
  status: {
    always: "常に許可",
    whileInUse: "アプリの使用中のみ",
    approximate: "おおよその位置のみ",
    notAsked: "未設定",
    denied: "許可されていません",
    servicesOff: "この端末ではオフ",
  },
  reason: {
    whileInUse: "位置情報がアプリの使用中のみ許可されています。「常に許可」が必要です。",
    approximate: "正確な位置情報を「常に許可」にする必要があります。",
    notAsked: "アプリを閉じていても動くよう、位置情報の「常に許可」が必要です。",
    denied: "位置情報が許可されていません。「常に許可」が必要です。",
    servicesOff: "この端末の位置情報がオフになっています。",
  },
  access: {
    title: "位置情報の許可",
    purpose: {
      title: "アプリを閉じていても動きます",
      detail: "自宅に近づいたことを検知するため、バックグラウンドで位置情報を使います。",
    },
    privacy: {
      title: "現在地は送信されません",
      detail: "Hotwell に伝わるのは、自宅に近づいたことだけです。ご家族には表示されません。",
    },
    choice: {
      title: "確認は2回表示されます",
      detail: "まずアプリの使用中の利用を許可し、続いて「常に許可」を選んでください。",
    },
    changeInSettings:
      "端末の設定で、Hotwell の位置情報を「常に許可」にし、正確な位置情報をオンにしてください。",
    turnOnServices: "端末の設定で位置情報をオンにしてから、戻ってください。",
    notNow: "あとで",
    granted: "位置情報が許可されました",
  },
};

export const homecomingErrors: Translation<typeof en.homecomingErrors> = {
  homecomingNeedsHome: "先に自宅の場所を設定してください。",
};
