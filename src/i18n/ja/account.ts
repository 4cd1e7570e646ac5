import type * as en from "@/i18n/en/account";
import type { Translation } from "@/i18n/translation";

export const account: Translation<typeof en.account> = {
  tagline: "入りたいときに、あたたかいお風呂を。",
  email: "メールアドレス",
  password: "パスワード",
  newPassword: "新しいパスワード",
  passwordHint: "8文字以上",
  name: "お名前",
  nameHint: "家族に表示される名前です。",
  signIn: "ログイン",
  signOut: "ログアウト",
  forgotPassword: "パスワードをお忘れの方",
  createAccount: "アカウントを作成",
  signUpIntro: "アカウントはお一人に1つです。続いて給湯機の登録、または家族への参加を行います。",
  signUp: "作成する",
  reset: {
    title: "パスワードの再設定",
    intro: "登録したメールアドレスにコードをお送りします。",
    sendCode: "コードを送信",
    sent: "{{email}} が登録されていれば、コードが届きます。有効期限は30分です。",
    code: "メールに記載のコード",
    submit: "設定してログイン",
    resend: "コードを再送信",
    resent: "コードを再送信しました",
    done: "パスワードを変更しました",
  },
};

export const accountErrors: Translation<typeof en.accountErrors> = {
  incorrectPassword: "現在のパスワードが違います。",
  emailTaken: "このメールアドレスは登録済みです。ログインしてください。",
  invalidCredentials: "メールアドレスまたはパスワードが違います。",
  invalidResetCode: "コードが違うか、有効期限が切れています。確認するか、再送信してください。",
};
