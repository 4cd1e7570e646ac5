import type * as en from "@/i18n/en/usage";
import type { Translation } from "@/i18n/translation";

export const usage: Translation<typeof en.usage> = {
  period: "期間",
  kind: {
    day: "日",
    week: "週",
    month: "月",
  },
  previous: {
    day: "前の日",
    week: "前の週",
    month: "前の月",
  },
  next: {
    day: "次の日",
    week: "次の週",
    month: "次の月",
  },
  pattern: {
    day: "M月d日(EEE)",
    month: "yyyy年M月",
    weekInMonth: {
      start: "M月d日",
      end: "d日",
    },
    weekAcrossMonths: {
      start: "M月d日",
      end: "M月d日",
    },
  },
  withYear: "{{text}}（{{year}}年）",
  hotWaterUsed: "お湯の使用量",
  hotWaterEstimated: "お湯の使用量（推定）",
  estimatedLitres: "約{{value}} L",
  estimateNote:
    "この給湯機は使用量を計測できないため、残り湯量の変化から推定しています。少量の使用は含まれないことがあります。",
  heatingTime: "沸き上げ時間",
  reading: "{{litres}} · {{duration}}",
  perDay: "1日平均 {{value}} L",
  usually: "ふだんは1日 {{value}} L",
  sameAsUsual: "ふだんと同じくらい",
  lessThanUsual: "ふだんより{{pct}}%少なめ",
  moreThanUsual: "ふだんより{{pct}}%多め",
  noData: "データなし",
  away: "留守",
  wholeDay: "この日の内訳",
  gapNote: "この日は給湯機からデータが届いていないため、使用量は不明です。",
  partialNote_other: "この日は{{count}}時間分のデータがありません。",
  awayNote: "留守休止の日です。ふだんの使用量の計算には含めません。",
  noHeating: "沸き上げなし",
  baths_other: "湯はり {{count}}回",
  taps: "蛇口・シャワー",
  runKind: {
    night: "夜間の沸き上げ",
    solar: "太陽光沸き上げ",
    extra: "沸き増し",
  },
  runFrom: "{{startTime}}から",
  runUnfinished: "終了は未確認",
  emptyTitle: "履歴は1日目が終わると表示されます。",
  emptyMessage:
    "設定は必要ありません。いつもどおりお湯を使うと、使用量と沸き上げの時間がここに表示されます。",
  record: {
    title: "沸き上げの記録",
    subtitle: "これまでの沸き上げの一覧",
    emptyTitle: "沸き上げの記録はまだありません",
    emptyMessage: "沸き上げは通常、夜間に行われます。明日の朝にもう一度ご確認ください。",
  },
  export: {
    title: "使用量の書き出し",
    subtitle: "1日1行のCSVファイルです。表計算ソフトで開けます。",
    lastYear: "過去12か月",
    share: "ファイルを共有",
    failed: "ファイルを共有できませんでした。空き容量を確認して、もう一度お試しください。",
  },
  csv: {
    date: "日付",
    heater: "給湯機",
    litres: "使用量 (L)",
    estimatedLitres: "推定使用量 (L)",
    bathCount: "湯はり回数",
    heatingMinutes: "沸き上げ時間 (分)",
    heatingStart: "沸き上げ開始",
    heatingEnd: "沸き上げ終了",
    missingHours: "データのない時間数",
    yes: "はい",
  },
};

export const usageErrors: Translation<typeof en.usageErrors> = {
  dateRangeReversed: "終了日が開始日より前になっています。日付を選び直してください。",
  dateRangeTooLong: "1年を超える期間は指定できません。期間を短くしてください。",
};
