import type * as en from "@/i18n/en/support";
import type { Translation } from "@/i18n/translation";

export const support: Translation<typeof en.support> = {
  search: "質問やエラーコードを検索",
  searchShort: "検索",
  clearSearch: "検索をクリア",
  faultAction: "対処方法を見る",
  noMatch: {
    title: "見つかりませんでした",
    message: "言葉を減らして検索するか、お問い合わせください。",
  },
  faqCategory: {
    connection: "接続",
    bath: "お風呂",
    heating: "お湯と沸き上げ",
    automation: "自動化",
    household: "家族とプライバシー",
    care: "お手入れと非常時",
    faults: "異常・エラー",
  },
  manual: {
    title: "取扱説明書",
    model: "メーカー説明書",
    guide: "Hotwell ガイド",
    unreadable: "この文書を表示できませんでした。続く場合はお問い合わせください。",
  },
  contact: {
    title: "お問い合わせ",
    category: "お問い合わせの種類",
    message: "内容",
    placeholder: "いつ、どのようなことが起きましたか？",
    replyTo: "{{email}} に返信します。",
    tooLong: "{{max}}文字以内で入力してください。",
    attached: "あわせて送信する情報",
    device: "型番 {{model}}・製造番号 {{serial}}",
    send: "送信",
    stored: "お問い合わせを受け付けました",
    history: "お問い合わせ履歴",
    sendAgain: "再送信",
    afterSales: "アフターサービス",
    cannotOpen: "この端末ではリンクを開けません。",
  },
  ticketCategory: {
    fault: "給湯機の異常",
    connection: "接続",
    app: "アプリ",
    account: "アカウント",
    other: "その他",
  },
  ticketStatus: {
    pending: "送信中…",
    sent: "送信済み",
    failed: "未送信です。内容は保存されています。",
  },
};

export const supportErrors: Translation<typeof en.supportErrors> = {
  supportUnavailable:
    "アプリからのお問い合わせは受け付けていません。給湯機については販売店またはメーカーにご相談ください。",
};
