import type * as en from "@/i18n/en/activity";
import type { Translation } from "@/i18n/translation";

export const activity: Translation<typeof en.activity> = {
  title: "操作履歴",
  emptyTitle: "履歴はまだありません",
  empty: "湯はりや設定の変更が、操作した人とともにここに表示されます。",
  loadMore: "さらに表示",
  type: {
    fillBath: "湯はり",
    stopBath: "お風呂の停止",
    reheatBath: "追いだき",
    extraHeat: "沸き増し",
    awayStop: "沸き上げ休止",
    cancelAway: "沸き上げ再開",
    setSchedule: "沸き上げ設定",
    solarShift: "昼間の沸き上げ",
  },
  shift: "{{date}}に{{duration}}",
  noShift: "{{date}}はなし",
  origin: {
    user: "以前のメンバー",
    reservation: "予約",
    solar: "太陽光沸き上げ",
    away: "留守休止",
    autoExtraHeat: "自動",
    storm: "荒天への備え",
  },
  outcome: {
    inProgress: "実行中",
    done: "完了",
    failed: "失敗",
    unconfirmed: "未確認",
    replaced: "取り消し",
  },
};
