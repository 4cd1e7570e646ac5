import type * as en from "@/i18n/en/advice";
import type { Translation } from "@/i18n/translation";

export const advice: Translation<typeof en.advice> = {
  kind: {
    heatSetting: "おすすめの設定",
    saving: "節約",
    properUse: "上手な使い方",
    bathSalt: "入浴剤",
  },
  learning: {
    title: "お湯の使い方を学習しています",
    message_other: "あと{{count}}日分の記録がそろうと、おすすめの設定とヒントを表示します。",
    progress: "{{count}} / {{required}}日",
  },
  setting: {
    safer: "余裕のある設定",
    apply: "設定する",
    applyMode: "「{{mode}}」にする",
    current: "現在の設定",
    viewOnly: "設定を変更できるのは、この給湯機を操作できる方です。",
    seeHousehold: "家族を確認",
    chartLabel:
      "1日の使用量は{{minL}}〜{{maxL}}リットル。{{total}}日のうち{{covered}}日が{{usableL}}リットル以内です。",
    chartCaption: "点線：放熱分を除いて使える{{usableL}} L",
  },
  effect: {
    moneySaving: "毎月の節約額（目安）",
    moneyCost: "毎月の増加額（目安）",
    timeSaving: "毎月減る沸き上げ時間（目安）",
    timeCost: "毎月増える沸き上げ時間（目安）",
    tipMoney: "毎月約{{value}}の節約",
    tipTime: "沸き上げを毎月約{{value}}短縮",
  },
  tips: "ご家庭へのヒント",
  topUp: {
    title: "自動沸き増し",
    on: "オン",
    off: "オフ",
    turnedOn: "自動沸き増しをオンにしました",
    turnedOff: "自動沸き増しをオフにしました",
    description:
      "残り湯量が湯はり1回分（{{usualBathL}} L）を下回ったときや、よく使う時間帯に足りなくなりそうなときに沸き増しします。昼間は電気代が高くなることがあります。",
    wallPanel: "この給湯機はアプリから沸き増しできません。リモコンをお使いください。",
    noReading: "残り湯量が分からないため、今は自動で沸き増しできません。",
    activity: "沸き増しの履歴を見る",
  },
  tariff: {
    title: "電気料金の単価",
    unset: "未設定です。入力すると節約額が分かります。",
    unsetViewOnly: "未設定のため、節約の目安は時間で表示します。",
    value: "1 kWhあたり{{price}}",
    intro:
      "1 kWhあたりの単価は、電気料金の明細で確認できます。時間帯で異なる場合は、夜間の単価を入力してください。",
    currency: "通貨",
    price: "1 kWhあたりの単価（{{currency}}）",
    tooLow: "0より大きい金額を入力してください。",
    tooHigh: "1 kWhの単価としては高すぎます。{{max}}以下で入力してください。",
    remove: "単価を削除",
    removed: "単価を削除しました",
  },
};
