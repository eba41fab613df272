import type { bagEn } from '../en/bag';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const bagJa: JapaneseTranslation<typeof bagEn> = {
  bag: {
    title: '防災バッグ',
    progress: '{{totalCount}}品中 {{checkedCount}}品',
    progressWithWeight: '{{totalCount}}品中 {{checkedCount}}品・約{{weight}}kg',
    checklist: 'チェックリスト',
    shoppingTab: '買いもの・{{itemCount}}',
    search: '持ちものをさがす',
    nextUp: '次に入れるもの',
    results: '検索結果',
    categoryNotApplicable: 'いまの家族構成では対象外',
    noMatch: {
      title: 'リストにありません',
      message: '「{{query}}」は見つかりません。\n必要なら、追加しましょう。',
      action: '自分で追加する',
    },
    weight: {
      title: '全部入れると約{{weight}}kg',
      guide: '女性が持てる目安は{{weight}}kg',
      pregnancyGuide: '妊娠中に持てる目安は{{weight}}kg',
      over: 'ひとりで持つには重めです。家族と分けるか、重いものは別のバッグで家に置きましょう。',
      note: 'そなねこ独自の概算です。自分で追加したもの、靴、ヘルメット、ペットのキャリーは含みません。',
    },
  },
  shopping: {
    share: 'リストを送る',
    textTitle: '防災バッグの買いものリスト',
    textShop: '【{{shop}}】',
    textLine: '{{title}}（{{quantity}}）',
    empty: {
      title: '買うものはありません',
      message: 'チェックを外したものや、\n入れかえるものが並びます。',
      action: 'チェックリストを見る',
    },
  },
  celebration: {
    title: 'バッグが完成！',
    message_other: '{{count}}品、ぜんぶそろったね。\nほんとうにがんばったよ。',
    storageTitle: '目につく場所に置こう',
    storageDescription: 'すぐ持ち出せるところに',
    reviewTitle: 'ヨルが見守るよ',
    reviewDescription: '3か月ごとに期限と電池を点検',
  },
  review: {
    title: 'バッグの点検',
    description: '3か月ごとに中身を確認',
    progress: '{{totalCount}}項目中 {{doneCount}}項目',
    nextDate: '次の点検：{{date}}',
    finish: '点検を終える',
    finished: 'おつかれさま。次の点検は{{date}}です。',
    noExpiry: '入力した期限のうち、30日以内に切れるものはありません。',
    allDates: '期限をすべて見る',
    moreDates: 'ほか{{count}}品を見る',
    steps: {
      expiry: { title: '期限', description: '食品・水・薬の日付を見る' },
      batteries: {
        title: '電池',
        description: '動くか確かめて、充電する',
      },
      season: {
        title: '季節とサイズ',
        description: '季節と成長に合う服にする',
      },
      household: {
        title: '家族構成',
        description: '変わったことはありませんか',
        action: '家族構成を変える',
      },
      contacts: {
        title: '家族の連絡先',
        description: '電話番号は同じですか',
        action: '連絡先を開く',
      },
      backup: {
        title: 'データの書き出し',
        description: '個人情報を含みます。\n大切に保管してください。',
        action: 'データを書き出す',
      },
    },
  },
  share: {
    title: 'そなえをシェア',
    description: 'ストーリーズ用の画像に',
    headlines: {
      today: 'きょう、そなえたもの',
      inProgress: '1日ひとつ、そなえ中',
      complete: '防災バッグが完成！',
    },
    more: 'ほか{{count}}品',
    privateTitle: '画像にのせていないもの',
    privateDescription: 'プライベートなものは、\n選んだときだけのせます。',
    failed: '画像をシェアできませんでした。',
    asText: '文章で送る',
    text: 'そなねこで、防災バッグの{{totalCount}}品中{{checkedCount}}品をそろえました。',
  },
};
