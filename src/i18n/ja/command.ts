import type * as en from "@/i18n/en/command";
import type { Translation } from "@/i18n/translation";

export const command: Translation<typeof en.command> = {
  sending: "送信中…",
  waiting: "給湯機の応答を待っています…",
  accepted: "受け付けました。確認中…",
  done: {
    fillBath: "湯はりを始めました",
    stopBath: "お風呂を停止しました",
    reheatBath: "追いだきを始めました",
    extraHeat: "沸き増しを始めました",
    awayStop: "沸き上げを休止しました",
    cancelAway: "沸き上げを再開しました",
    setSchedule: "沸き上げ設定を変更しました",
  },
  expired: "給湯機から応答がなく、期限切れになりました。状態を確認してからやり直してください。",
  noAnswer: "応答がなく、給湯機に届いたか分かりません。状態を確認してからやり直してください。",
  failed: {
    heaterFault: "給湯機に異常があるため実行できませんでした。",
    heaterNotResponding: "アダプターが給湯機と通信できませんでした。",
    notSupported: "この給湯機はアプリからの操作に対応していません。リモコンをお使いください。",
    valueRejected: "給湯機がこの設定を受け付けませんでした。別の値でお試しください。",
    notEnoughHotWater: "お湯が足りないため実行できませんでした。",
    tankFull: "タンクが満タンのため実行できませんでした。",
    refused: "給湯機が操作を受け付けませんでした。リモコンを確認してください。",
    notConfirmed: "給湯機は受け付けましたが、変化を確認できません。状態を確認してください。",
    superseded: "お風呂の停止操作により取り消されました。",
  },
  unavailable: {
    phoneOffline: "オフラインです。接続が戻ると操作できます。",
    serverUnreachable: "Hotwell に接続できません。接続が戻ると操作できます。",
    heaterOffline: "給湯機がオフラインです。接続が戻ると操作できます。",
  },
};

export const commandErrors: Translation<typeof en.commandErrors> = {
  heaterOffline: "給湯機がオフラインのため、送信しませんでした。",
  heaterFault: "給湯機に異常があります。先にリモコンを確認してください。",
  notSupported: "この給湯機はアプリからの操作に対応していません。リモコンをお使いください。",
  bathCommandInFlight: "別のお風呂の操作を実行中です。終わるまでお待ちください。",
  bathAlreadyReheating: "すでに追いだき中です。",
  bathAlreadyFilling: "すでに湯はり中です。",
  notEnoughHotWater: "お湯が足りないため、湯はりできません。",
  tankFull: "タンクはすでに満タンです。",
  heatingStoppedForAway: "沸き上げ休止中です。先に留守休止を解除してください。",
  commandIdInUse: "送信できませんでした。もう一度お試しください。",
};
