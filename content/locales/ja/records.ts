import type { recordsEn } from '../en/records';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const recordsJa: JapaneseTranslation<typeof recordsEn> = {
  records: {
    subtitle: 'ナプキンを切らさないために',
    add: '記録を追加',
    range: {
      sameMonth: '{{month}}{{startDay}}日〜{{endDay}}日',
      differentMonths: '{{start}}〜{{end}}',
      open: '{{start}}〜',
    },
    summary: {
      dayUnit: '日',
      average: '平均の周期',
      next: '次の目安',
      noDate: '未定',
      notMedical: '備えのための目安です。\n医学的な予測ではありません。',
      addAnother: 'もう1件、記録してね',
      oneRecord: '2件あると周期がわかるよ。\n前回の分でもいいよ。',
      noValidCycle:
        '開始日の間が{{min}}〜{{max}}日なら、\n周期を計算できるよ。',
    },
    today: {
      idle: '生理がきたら教えてね',
      overdue: '目安の時期を過ぎたよ。\n最近の生理を記録してね。',
      ongoing: '生理{{day}}日目',
      recorded: 'きょうの分は記録したよ。\nゆっくりしてね。',
      start: 'きょう始まった',
      end: 'きょう終わった',
      startSaved: '開始日を記録しました。',
      endSaved: '終了日を記録しました。',
    },
    log: {
      title: '生理の履歴',
      year: '{{year}}年',
      cycleLength_other: '{{count}}日周期',
      cycleDay: '{{day}}日目',
      notAveraged: '平均には含めていません',
      missed: '記録し忘れたかも？',
      editHint: 'この記録を編集します',
    },
    empty: {
      title: 'まだ記録はないよ',
      message:
        '生理が始まったら教えてね。\n次の生理の前に、バッグの\nナプキンが足りるか聞くよ。',
      addEarlier: '前の生理を記録する',
      privacy: '記録はこのスマホの中だけです。\n通知に生理のことは出ません。',
    },
    off: {
      title: '生理の記録はオフだよ',
      message: 'ナプキンのことは聞かないね。\nつけた記録は、スマホに残るよ。',
      action: '記録をオンにする',
    },
    pregnant: {
      title: '妊娠中はお休みするね',
      message: '次の目安とナプキンのお知らせは\n止めておくね。記録は残るよ。',
      action: '家族構成を変える',
    },
    unreadable: {
      title: '記録を開けませんでした',
      message:
        'データは消えていません。\n開けないままのときは、\nスマホを再起動してください。',
    },
    form: {
      editTitle: '記録を編集',
      startDate: '開始日',
      endDate: '終了日（任意）',
      noDate: '未入力',
      clearEnd: '終了日を消す',
      delete: 'この記録を削除',
      saved: '記録を保存しました。',
      deleted: '記録を削除しました。',
    },
    errors: {
      futureStart: '開始日は、きょうまでの日付を選んでください。',
      futureEnd:
        '終了日に未来の日付は選べません。終わるまでは未入力のままで保存できます。',
      endBeforeStart: '終了日は、開始日以降の日付を選んでください。',
      duplicate: '{{date}}に始まる記録がすでにあります。',
      overlap: 'ほかの記録（{{range}}）と日付が重なっています。',
    },
  },
  periodBanner: {
    title: 'ナプキンは足りてる？',
    description: '生理が近いかも。\nバッグを見てね。',
    enough: '足りてる',
    needMore: '買い足す',
    enoughMessage: 'よかった。次の生理の前に、また聞くね。',
    needMoreMessage: 'ナプキンを買いものリストに入れました。',
    viewList: 'リストを見る',
  },
};
