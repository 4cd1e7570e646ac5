import type * as en from "@/i18n/en/heating";
import type { Translation } from "@/i18n/translation";

export const heating: Translation<typeof en.heating> = {
  extra: {
    title: "沸き増し",
    subtitle: "今夜の沸き上げとは別に、すぐに沸かします。",
    amountLabel: "沸き増し量",
    amount: { small: "少なめ", medium: "ふつう", large: "多め" },
    submit: "{{volumeL}} L を沸き増し",
    duration: "約{{minutes}}分",
    capped: "タンクの空きはあと {{volumeL}} L です。",
    running: "すでに沸き増し中です。",
    dismiss: "OK",
    panel: "沸き増しはリモコンで操作してください。",
  },
  mode: {
    title: "沸き上げ設定",
    subtitle: "毎晩沸き上げるお湯の量です。",
    current: "現在の設定：{{mode}}",
    choose: "新しい設定を選んでください",
    submit: "「{{mode}}」に変更",
    panel: "沸き上げ量はリモコンで変更してください。",
  },
};
