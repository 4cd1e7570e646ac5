import type * as en from "@/i18n/en/link";
import type { Translation } from "@/i18n/translation";

export const link: Translation<typeof en.link> = {
  title: "給湯機の登録",
  progress: "ステップ {{step}} / {{total}}",
  prompt: {
    title: "ようこそ、{{name}}さん",
    heading: "給湯機が未登録です",
    message:
      "給湯機を登録すると、どこからでも湯はりができます。無線LANアダプターとご自宅のWi-Fiをご用意ください。",
    start: "給湯機を登録",
  },
  button: {
    title: "ペアリングボタンを押す",
    message: "アダプターのランプの隣にあります。押してから10分以内に登録してください。",
    next: "押しました",
  },
  wifi: {
    title: "自宅のWi-Fiに接続する",
    message:
      "ルーターのWPSボタンを押すか、アダプターの説明書に従ってください。接続済みの場合はそのまま進みます。",
    next: "接続しました",
  },
  id: {
    title: "アダプターのラベルを確認",
    message: "アダプター側面、ペアリングボタンの近くにあります。",
    scan: "ラベルを読み取る",
    stopScanning: "読み取りをやめる",
    field: "またはアダプターIDを入力",
    label: "アダプターID",
    alreadyListed: "この給湯機は「{{name}}」として登録済みです。ホーム画面から利用できます。",
    foreignCode: "アダプターのラベルではありません。IDの横のコードを読み取ってください。",
    cameraDenied: "カメラを使用できません。設定で許可するか、下にIDを入力してください。",
  },
  search: {
    title: "アダプターを探しています",
    message: "最大3分ほどかかります。",
    waiting: "{{adapterId}} を待っています",
    timeoutTitle: "見つかりませんでした",
    timeout: "IDとWi-Fi接続を確認し、もう一度ペアリングボタンを押してください。",
    linkedTitle: "登録済みのアダプターです",
    changeId: "IDを変更",
  },
  name: {
    title: "見つかりました。名前を付けましょう",
    message: "この名前は家族全員に表示されます。",
    field: "給湯機の名前",
    placeholder: "わが家",
  },
  location: {
    title: "ご自宅の場所",
    message: "太陽光沸き上げと帰宅通知に使います。あとから設定することもできます。",
    mapHint: "地図をタップしてピンを置きます。",
    notSet: "場所は未設定です",
    useCurrent: "現在地を使う",
    denied: "位置情報を取得できません。設定で許可してください。",
    failed: "現在地が見つかりません。位置情報をオンにしてお試しください。",
    finish: "完了",
    skip: "設定せずに完了",
  },
  done: "{{name}} を登録しました",
};

export const linkErrors: Translation<typeof en.linkErrors> = {
  adapterNotPairing: "ペアリングモードが終了しています。もう一度ボタンを押してください。",
  adapterAlreadyLinked: "この給湯機は登録済みです。オーナーに招待か登録解除を依頼してください。",
};
