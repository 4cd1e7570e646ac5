import type * as en from "@/i18n/en/household";
import type { Translation } from "@/i18n/translation";

export const household: Translation<typeof en.household> = {
  title: "家族",
  you: "あなた",
  role: {
    owner: "オーナー",
    member: "メンバー",
    watcher: "見守りメンバー",
  },
  watcherControlsOn: "見守りメンバー・操作オン",
  watcherControlsOff: "見守りメンバー・操作オフ",
  access: {
    label: "役割",
    member: "メンバーは、湯はり、沸き増し、設定の変更ができます。",
    watcher: "見守りメンバーは、お湯の使用状況を確認し、毎日の見守り通知を受け取れます。",
    operation: "給湯機の操作を許可",
    operationHint: "湯はり、沸き増し、自宅の場所の確認ができます",
  },
  ownControls: {
    title: "自分の操作ボタン",
    on: "オフにすると誤操作を防げます",
    off: "すべての画面で非表示です",
    notGranted: "オーナーが閲覧のみに設定しています",
    turnedOn: "操作ボタンをオンにしました",
    turnedOff: "操作ボタンをオフにしました",
  },
  invite: {
    title: "メールで招待",
    intro: "{{name}} に参加するためのコードをメールで送ります。アカウントがない方も招待できます。",
    email: "相手のメールアドレス",
    submit: "招待を送信",
    done: "{{email}} に招待を送ります",
  },
  invitation: {
    title: "招待",
    state: {
      sending: "送信中",
      sent: "招待中",
      undeliverable: "送信失敗",
      expired: "期限切れ",
    },
    detail: {
      sending: "メールを送信しています。コードは{{moment}}まで有効です。",
      sent: "まだ参加していません。コードは{{moment}}まで有効です。",
      undeliverable: "メールを届けられませんでした。アドレスを確認するか、再送信してください。",
      expired: "コードの有効期限が切れました。招待するには再送信してください。",
    },
    resend: "新しいコードを送信",
    revoke: "招待を取り消す",
    revoked: "招待を取り消しました",
    loadFailed: "招待を読み込めませんでした",
  },
  accept: {
    open: "招待コードで参加",
    title: "家族に参加",
    heading: "コードを入力",
    message: "オーナーから招待されたときに、Hotwell から届いたメールに記載されています。",
    code: "招待コード",
    submit: "参加する",
    done: "{{name}} に参加しました",
  },
  remove: {
    open: "家族から外す",
    title: "{{name}} さんを外しますか？",
    access: "{{name}} の利用と通知の受け取りが、すぐにできなくなります。",
    kept: "相手のアカウントは残ります。あとから再び招待できます。",
    confirm: "外す",
    done: "{{name}} さんを外しました",
  },
  leave: {
    open: "家族から抜ける",
    title: "{{name}} から抜けますか？",
    access: "この給湯機の利用と通知の受け取りが、すぐにできなくなります。",
    rejoin: "再び参加するには、オーナーからの新しい招待が必要です。",
    confirm: "抜ける",
  },
  accessEnded: "{{name}} は利用できなくなりました",
  switcher: {
    title: "給湯機の切り替え",
    hint: "給湯機を切り替える",
    linkAnother: "別の給湯機を登録",
  },
};

export const householdErrors: Translation<typeof en.householdErrors> = {
  alreadyMember: "この方はすでに参加しています。",
  alreadyJoined: "この家族にはすでに参加しています。",
  invitationUnknown: "コードが違います。最新の招待メールをご確認ください。",
  invitationUsed: "このコードは使用済みです。オーナーに再招待を依頼してください。",
  invitationExpired: "コードの有効期限が切れています。オーナーに再送信を依頼してください。",
  ownerMembershipFixed: "オーナーは、給湯機の登録を解除するまで家族から抜けられません。",
  notWatcher: "操作ボタンをオフにできるのは見守りメンバーのみです。",
};
