import type * as en from "@/i18n/en/settings";
import type { Translation } from "@/i18n/translation";

export const settings: Translation<typeof en.settings> = {
  notSet: "未設定",
  heater: {
    title: "給湯機",
    name: "名前",
    rename: "給湯機の名前を変更",
    model: "型番",
    serial: "製造番号",
    notReported: "給湯機から取得できません",
  },
  timezone: {
    title: "タイムゾーン",
    intro: "予約、通知、使用量の日付は、このタイムゾーンに従います。",
    search: "都市名をローマ字で検索",
    clearSearch: "検索をクリア",
    offset: "UTC{{offset}}",
    ofPhone: "この端末の設定",
    emptyTitle: "見つかりません",
    emptyMessage: "首都や主要都市の名前を、Tokyo のようにローマ字で入力してください。",
  },
  location: {
    title: "自宅の場所",
    isSet: "設定済み",
    ownerOnly: "自宅の場所を設定できるのはオーナーのみです。",
    intro: "太陽光沸き上げの天気予報と、帰宅通知の距離の判定に使います。",
    remove: "場所を削除",
    removeTitle: "場所を削除しますか？",
    removeMessage: "再設定するまで、太陽光沸き上げ、荒天への備え、帰宅通知は停止します。",
    removeConfirm: "削除",
    removed: "自宅の場所を削除しました",
  },
  capacity: {
    title: "タンク容量",
    prompt: "タンク容量を設定",
    intro:
      "この給湯機からはタンク容量を取得できません。残り湯量の割合を表示するために入力してください。",
    field: "容量（リットル）",
    hint: "貯湯タンクの銘板に記載されています（370、460 など）。",
    range: "{{min}}〜{{max}}の整数で入力してください。",
  },
  phone: {
    title: "この端末",
    theme: "テーマ",
    language: "言語",
    system: "自動",
    light: "ライト",
    dark: "ダーク",
  },
  account: {
    title: "アカウント",
    rename: "お名前を変更",
    changePassword: "パスワードを変更",
    currentPassword: "現在のパスワード",
    passwordIntro: "この端末はログインしたままです。ほかの端末はログアウトされます。",
  },
  unlink: {
    open: "給湯機の登録を解除",
    title: "{{name}} の登録を解除しますか？",
    everyone: "家族全員がこの給湯機を利用できなくなります。",
    data: "使用履歴、予約、設定は完全に削除されます。",
    away: "給湯機は引き続きリモコンで使えます。オンラインの場合、留守休止は解除されます。",
    offlineTitle: "{{name}} はオフラインです",
    offline:
      "沸き上げの再開を指示できません。留守休止中の場合、リモコンで解除しない限り帰宅日まで続きます。",
    confirm: "登録を解除",
    done: "{{name}} の登録を解除しました",
  },
  deletion: {
    open: "データを削除して退会",
    title: "データを削除しますか？",
    subtitle: "この操作は取り消せません。",
    account: "アカウント、メールアドレス、設定、お問い合わせ履歴が削除されます。",
    owned:
      "家族全員が {{name}} を利用できなくなります。使用履歴、予約、設定は削除されます。オンラインの場合、留守休止は解除されます。",
    joined: "{{name}} から抜けます。ほかの家族は引き続き利用できます。",
    confirm: "完全に削除",
    done: "データを削除しました",
  },
};
