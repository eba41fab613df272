import type { guidanceEn } from '../en/guidance';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const guidanceJa: JapaneseTranslation<typeof guidanceEn> = {
  messageDial: {
    title: '伝言ダイヤル 171',
    subtitle: '電話がつながらないときに',
    call: '171に電話する',
    record: {
      title: '伝言を残す',
      key: '「1」（録音）を押します。',
      finish: '案内のあと、30秒以内で話します。',
    },
    play: {
      title: '伝言を聞く',
      key: '「2」（再生）を押します。',
      finish: '音声案内にしたがって聞きます。',
    },
    dial: '171にかけます。',
    enterNumber:
      '家族で決めた番号を、市外局番から押します。携帯の番号も使えます。',
    familyNumbers: '家族の電話番号',
    practice: {
      title: '体験できる日',
      description:
        '171を使えるのは、原則として災害のときと、以下の日だけです。',
      today: 'きょうは体験できます',
      monthly: '毎月1日と15日',
      january: '1月1日〜3日、1月15日〜21日',
      september: '8月30日〜9月5日',
    },
    source: '出典：NTT東日本、NTT西日本、\n政府広報オンライン',
  },
  afterShaking: {
    title: '揺れがおさまったら',
    progress: '{{totalCount}}項目中 {{doneCount}}項目完了',
    tsunami: {
      title: '海や川の近くなら、すぐ高台へ',
      description:
        '津波は警報より先に来ることがあります。\nバッグを取りに戻らないでください。',
    },
    steps: {
      protect: {
        title: 'まず身を守る',
        description: '揺れている間は机の下などで待ちます。',
      },
      fire: {
        title: '火の元を確かめる',
        description: '火を止め、小さな火は冷静に消します。',
      },
      shoes: {
        title: '靴をはく',
        description: 'ガラスや倒れた家具に注意。\n外へ飛び出すのは危険です。',
      },
      exit: {
        title: '出口を確保する',
        description: 'ドアや窓を開けておきます。',
      },
      walls: {
        title: '塀から離れる',
        description:
          '外では、門やブロック塀、垂れた電線に近づかないでください。',
      },
      people: {
        title: '無事を確かめる',
        description: 'まず家族、次に近所へ声をかけます。',
      },
      rescue: {
        title: '助け合う',
        description: '消火、救出、手当ては、\nまわりと力を合わせます。',
      },
      information: {
        title: '正しい情報を集める',
        description: '行政、放送局、鉄道会社の\n情報を確かめます。',
      },
      utilities: {
        title: '電気とガスを止める',
        description: '家を出る前にブレーカーを切り、ガスの元栓を閉めます。',
      },
      evacuate: {
        title: '危険が迫ったら避難',
        description:
          '大きな火事や津波のおそれがあれば避難します。エレベーターは使いません。',
      },
    },
    reset: 'チェックを外す',
    resetDone: 'チェックを外しました。',
    source: '出典：東京消防庁、警視庁、各自治体',
  },
  helplines: {
    title: '相談窓口',
    exit: 'すぐホームに戻る',
    history:
      'かけた電話は通話履歴に残ります。スマホを見られる心配があるときは、あとで履歴を消してください。',
    danger: 'いま危険なら110番',
    dialByHand:
      '「#」の番号にかからないときは、電話アプリで「#」から順に押してください。一部のIP電話からはつながりません。',
    topics: {
      sexualViolence: '性暴力',
      domesticViolence: 'DV（パートナーからの暴力）',
      mentalHealth: 'こころの相談',
      other: 'そのほかの番号',
    },
    hours: {
      always: '24時間',
      byCentre: '時間は窓口による',
      byArea: '時間は地域による',
      evenings: '毎日16〜21時',
      nights: '夜間・休日',
      weekdays: '平日の日中',
    },
    costs: {
      free: '無料',
      mostlyFree: '無料（一部回線を除く）',
      charged: '通話料あり',
    },
    lines: {
      oneStopCentre: {
        name: 'ワンストップ支援センター',
        description:
          '性暴力の被害を相談できる、最寄りのセンターにつながります。',
      },
      policeSexualCrime: {
        name: '警察の性犯罪被害相談電話',
        description: '都道府県警察の窓口につながります。',
      },
      yorisoi: {
        name: 'よりそいホットライン',
        description:
          'どんな悩みでも相談できます。外国語は「2」を押します（時間は言語によります）。',
      },
      dvPlus: {
        name: 'DV相談＋（プラス）',
        description:
          '内閣府の窓口です。チャットはsoudanplus.jpで12〜22時、10の外国語にも対応しています。',
      },
      dvNavi: {
        name: 'DV相談ナビ',
        description: '最寄りのDV相談窓口につながります。',
      },
      mentalHealth: {
        name: 'こころの健康相談\n統一ダイヤル',
        description:
          '地域の公的な窓口につながります。050の番号からはかけられません。',
      },
      inochi: {
        name: 'いのちの電話',
        description:
          '生きるのがつらいときに。毎月10日は8時から24時間受け付けています。',
      },
      coastGuard: {
        name: '海上保安庁',
        description: '海での事件や事故のときに。',
      },
      ambulanceAdvice: {
        name: '救急車を呼ぶか迷ったら',
        description:
          '使えない地域もあります。\n急ぐときは119にかけてください。',
      },
      childIllness: {
        name: '子どもの急な病気の相談',
        description: '都道府県の窓口です。時間は地域によります。',
      },
      policeAdvice: {
        name: '警察への相談',
        description: '緊急ではない心配ごとに。\n時間は都道府県によります。',
      },
    },
  },
};
