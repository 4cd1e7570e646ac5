import type * as en from "@/i18n/en/common";
import type { Translation } from "@/i18n/translation";

export const common: Translation<typeof en.common> = {
  appName: "Hotwell",
  back: "戻る",
  close: "閉じる",
  cancel: "キャンセル",
  continue: "次へ",
  save: "保存",
  saved: "保存しました",
  retry: "再試行",
  settings: "設定",
  openSettings: "端末の設定を開く",
  loading: "読み込み中",
  loadFailed: "読み込めませんでした",
  unknown: "不明",
  offlineTitle: "オフラインです",
  outdatedTitle: "更新できませんでした",
  cachedAt: "{{moment}}時点の内容を表示しています",
  litres: "{{value}} L",
  celsius: "{{value}}℃",
  celsiusUnit: "℃",
  datePattern: "M月d日(EEE)",
  day: {
    yesterday: "昨日",
    today: "今日",
    tomorrow: "明日",
  },
  moment: {
    yesterday: "昨日 {{time}}",
    today: "今日 {{time}}",
    tomorrow: "明日 {{time}}",
    dated: "{{date}} {{time}}",
  },
  duration: {
    minutes: "{{minutes}}分",
    hours: "{{hours}}時間",
    both: "{{hours}}時間{{minutes}}分",
  },
  tabs: {
    home: "ホーム",
  },
  input: {
    required: "入力してください。",
    emailFormat: "name@example.com の形式で入力してください。",
    passwordTooShort: "8文字以上で入力してください。",
    tooLong: "長すぎます。短くしてください。",
    adapterIdFormat: "IDは数字とA〜Fの12文字です。",
    numberFormat: "4.2 のように数字で入力してください。",
    rejected: "この内容は使えません。確認してください。",
  },
  showPassword: "パスワードを表示",
  hidePassword: "パスワードを隠す",
};

export const commonErrors: Translation<typeof en.commonErrors> = {
  unreachable: "Hotwell に接続できません。通信状況を確認して、もう一度お試しください。",
  invalidInput: "入力内容に誤りがあります。確認してください。",
  unauthorized: "ログアウトされました。もう一度ログインしてください。",
  forbidden: "この操作の権限がありません。オーナーにご相談ください。",
  notFound: "見つかりません。すでに削除された可能性があります。",
  payloadTooLarge: "内容が大きすぎます。短くしてお試しください。",
  rateLimited: "試行回数が多すぎます。しばらく待ってからお試しください。",
  serverError: "問題が発生しました。しばらくしてからお試しください。",
};
