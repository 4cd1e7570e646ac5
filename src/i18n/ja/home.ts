import type * as en from "@/i18n/en/home";
import type { Translation } from "@/i18n/translation";

export const home: Translation<typeof en.home> = {
  updatedJustNow: "たった今更新",
  updatedAt: "{{moment}} 更新",
  updating: "更新中…",
  banner: {
    phoneOffline: "オフラインです",
    serverUnreachable: "Hotwell に接続できません",
    heaterOffline: "給湯機がオフラインです",
    readingsFrom: "{{moment}}時点の状態を表示しています",
    noReadings: "まだ状態を受信していません",
    heaterAdvice: "{{readings}}。電源とWi-Fiを確認してください。",
  },
  fault: {
    title: "給湯機の異常",
    titleWithCode: "給湯機の異常 {{code}}",
    message: "リモコンの表示を確認してください。解消するまで湯はりできない場合があります。",
  },
  tank: {
    label: "残り湯量",
    temperature: "タンク {{tempC}}℃",
    litres: "{{remainingL}} / {{capacityL}} L",
    noReading: "測定値なし",
    unknownCapacity: "タンク容量は未設定",
  },
  bath: {
    label: "お風呂",
    usualLevel: "いつもの湯量",
    available_other: "お風呂{{count}}回分",
    estimated_other: "お風呂約{{count}}回分",
    unavailable: "お湯が足りません",
    readyIn: "あと約{{minutes}}分",
    ready: "入浴できます",
    temperatureSetting: "設定 {{tempC}}℃",
    state: {
      off: "停止中",
      filling: "湯はり中",
      keepingWarm: "保温中",
      reheating: "追いだき中",
      error: "異常",
    },
  },
  heating: {
    label: "沸き上げ",
    mode: {
      low: "少なめ",
      medium: "ふつう",
      high: "多め",
      max: "満タン",
    },
    state: {
      idle: "待機中",
      heating: "沸き上げ中",
      extra: "沸き増し中",
      stoppedAway: "休止中",
    },
    modeAndState: {
      idle: "{{mode}}・待機",
      heating: "{{mode}}・運転中",
    },
  },
  nextBath: {
    label: "次の予約",
    none: "予約なし",
    paused: "一時停止中",
  },
  reserve: "予約",
  viewOnly: "この給湯機は閲覧のみ可能です。",
};
