import type { emergencyEn } from '../en/emergency';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const emergencyJa: JapaneseTranslation<typeof emergencyEn> = {
  emergency: {
    title: '緊急のとき',
    safe: '無事です',
    help: '助けて',
    recipients_other: '{{count}}人にSMS',
    noRecipients: '家族にSMS',
    light: { title: 'ライト', caption: '点滅します' },
    alarm: { title: 'ブザー', caption: '大音量', sounding: '作動中' },
    police: '警察',
    fire: '消防・救急',
    callLabel: '{{name}}、{{phone}}に電話する',
    links: {
      messageDial: {
        title: '災害用伝言ダイヤル 171',
        description: '伝言を残す・聞く',
      },
      afterShaking: {
        title: '揺れがおさまったら',
        description: 'やることを順番に',
      },
      helplines: { title: '相談窓口', description: '性暴力・DV・こころの相談' },
      comfort: { title: 'ヨルとひとやすみ', description: '深呼吸と家族の声' },
      setup: {
        title: '緊急時の準備をチェック',
        description: '連絡せずに試せます',
      },
    },
    dialByHand: {
      title: '電話がかからないとき',
      message:
        '電話アプリのキーパッドでこの番号を押すか、ほかの電話からかけてください。',
    },
  },
  smsBody: {
    safe: '無事です。',
    help: '助けてください。',
    location: '現在地: {{position}}',
    unavailable: '（位置情報を取得できません）',
    lastKnown: '最後に確認できた位置（{{time}}）: {{position}}',
  },
  statusMessage: {
    loading: '連絡先を開いています…',
    noContacts: {
      title: '連絡先が未登録です',
      description: '番号を登録するか、メッセージアプリで宛先を選んでください。',
    },
    unreadable: {
      title: '連絡先を開けません',
      description: 'メッセージアプリで宛先を選べます。',
    },
    retryRead: '連絡先を読みなおす',
    chooseRecipient: '宛先を選んで送る',
    locating: {
      title: '現在地を確認中',
      safe: '「無事です」のSMSを、\n10秒以内に開きます。',
      help: '「助けて」のSMSを、\n10秒以内に開きます。',
      remaining_other: 'あと{{count}}秒',
      skip: '現在地なしですぐ送る',
    },
    opened: {
      safe: '「無事です」の\nSMSを開きました',
      help: '「助けて」の\nSMSを開きました',
      description:
        'SMSの画面で送信してください。\n届いたかどうかは確認できません。',
    },
    unavailable: {
      title: 'この端末では\nSMSを送れません',
      description: 'ほかのアプリか電話で伝えましょう。',
    },
    failed: {
      title: 'SMSを送れません',
      description: 'もう一度試すか、ほかのアプリを使って送ってください。',
    },
    locationProblems: {
      denied:
        '位置情報が許可されていないため、現在地は入っていません。できれば、いる場所を書き足してください。',
      disabled:
        'スマホの位置情報がオフのため、現在地は入っていません。できれば、いる場所を書き足してください。',
      notFound:
        '時間内に現在地を確認できませんでした。できれば、いる場所を書き足してください。',
    },
    individualHint:
      '一斉送信にはデータ通信が必要なことがあります。念のため、1人ずつ送ることもできます。',
    textContact: '{{name}}に送る',
    contactOpened: '開きました',
    share: 'ほかのアプリで送る',
  },
  location: {
    title: 'いまいる場所',
    lastKnown: '{{time}}時点の位置',
    latitude: '緯度',
    longitude: '経度',
    hint: '住所が不明なら、この数字を119番へ。',
    searching: '現在地を確認しています。屋外や窓ぎわだと早く見つかります。',
    failed: '現在地を確認できません。SMSは現在地なしでも送れます。',
    undetermined: '位置情報を許可すると、SMSで現在地を伝えられます。',
    denied: '位置情報が許可されていません。SMSは現在地なしでも送れます。',
    disabled: 'スマホの位置情報がオフです。SMSは現在地なしでも送れます。',
    allow: '位置情報を許可',
  },
  signals: {
    flashing: 'ライト点滅中',
    steady: 'ライト点灯中',
    useSteady: 'つけたまま',
    useFlashing: '点滅させる',
    stopLight: 'ライト停止',
    startAlarm: 'ブザー',
    stopAlarm: 'ブザー停止',
    lightHint: '画面を明るくして、開いたままに。',
    screenOnly: '画面だけが光ります。\n背面ライトはカメラの許可が必要です。',
    alarmHint: 'ブザー作動中。\nイヤホンは外してください。',
    raiseVolume: '音量を上げて、\nイヤホンを外してください。',
    alarmFailed:
      'ブザーを鳴らせませんでした。もう一度試すか、硬いものをたたいて知らせてください。',
  },
  emergencySetup: {
    title: '緊急時の準備',
    progress: '{{totalCount}}項目中 {{readyCount}}項目完了',
    ready: '準備OK',
    pending: '今のうちに準備しよう。\nだれにも連絡しないよ。',
    complete: '準備はばっちり。\nこれで安心だね！',
    contacts: {
      ready_other: '{{count}}人にSMSを送れます',
      missing: '無事を知らせたい人を登録',
    },
    location: {
      title: '位置情報',
      ready: 'SMSに現在地が入ります',
      missing: 'SMSで現在地を伝えます',
      disabled: 'スマホの位置情報がオフになっています',
    },
    camera: {
      title: 'カメラ（ライト用）',
      ready: '背面のライトも光ります',
      missing: 'ライト専用で、撮影はしません',
      allow: 'カメラを許可',
    },
    tryTitle: '試してみる',
    tryLight: {
      title: 'ライトを試す',
      description: '1秒に2回点滅します',
    },
    tryAlarm: {
      title: 'ブザーを試す',
      description: 'マナーモードでも大音量です',
    },
    alarmWarning: {
      title: '大きな音が鳴ります',
      confirm: '鳴らす',
      message:
        'マナーモードでも最大の音量で鳴ります。イヤホンを外し、耳や赤ちゃん、ペットからスマホを離してください。',
    },
  },
};
