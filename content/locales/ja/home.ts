import type { homeEn } from '../en/home';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const homeJa: JapaneseTranslation<typeof homeEn> = {
  home: {
    greetings: {
      morning: 'おはよう、\n{{name}}さん',
      afternoon: 'こんにちは、\n{{name}}さん',
      evening: 'こんばんは、\n{{name}}さん',
    },
    speech: {
      unavailable: 'いまはバッグの中が\n見えないみたい。',
      firstDay: 'まずはひとつから。\nいっしょにやろうね。',
      pending: 'きょうもひとつだけ。\nいっしょに探そう。',
      resumed: 'おかえり。\nまたひとつずつ、ね。',
      done: 'やったね！\nまたひとつ安心だよ。',
      complete: 'ぜんぶそろったね。\nこれで少し安心だよ。',
      reviewDue: 'ひさしぶりに、\n中を見てみようか。',
      empty: 'リストが\nからっぽだよ。',
    },
    todayCaption: 'きょうのひとつ',
    doneCaption: 'きょうのひとつ、できました',
    doneTitle: 'バッグに入れました',
    customReason: 'あなたが自分で追加した、大切なものです。',
    gotIt: '用意できた',
    tomorrow: 'あしたは「{{item}}」',
    streak: '連続日数',
    streakLabel_other: '{{count}}日れんぞく',
    bestStreak: '最高 {{count}}日',
    packed: 'そろった',
    complete: {
      caption: 'ぜんぶそろいました',
      title: 'バッグは準備万端',
      message: '3か月ごとに、期限と電池を\nいっしょに点検しましょう。',
      action: '早めに点検する',
    },
    reviewDue: {
      caption: '3か月に一度',
      title: 'バッグの点検の日です',
      message:
        '期限や電池、服のサイズは、しまっている間に変わります。数分で見直しましょう。',
      action: '点検をはじめる',
    },
    empty: {
      title: '入れるものを選びましょう',
      description: 'リストに戻すか、自分で追加できます',
    },
    unavailable: {
      title: 'バッグを開けません',
      description: 'タップして、もう一度読みこむ',
    },
    expired_other: '期限切れが{{count}}品あります',
    expiring_other: '期限の近いものが{{count}}品',
    expiryDescription: '入れかえるものを見る',
    setup: {
      title: '緊急時の準備をチェック',
      description: 'SMSを送る家族を登録しよう',
    },
    comfort: {
      title: 'ヨルとひとやすみ',
      description: 'なでると、うたってくれます',
    },
  },
};
