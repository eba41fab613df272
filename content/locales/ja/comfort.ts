import type { comfortEn } from '../en/comfort';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const comfortJa: JapaneseTranslation<typeof comfortEn> = {
  comfort: {
    stroke: 'ヨルをなでる',
    hint: 'ヨルを なでてみてね',
    hintAgain: 'もういちど なでてね',
    stop: 'とめる',
    silent: 'いまは音を出せません',
    purr: 'ゴロゴロ…',
    modeGroup: 'ヨルにしてもらうこと',
    modes: {
      count: { label: 'かぞえる', invitation: 'とおまで、かぞえよう' },
      breathe: { label: '深呼吸', invitation: 'いっしょに しんこきゅう' },
      hum: { label: 'はなうた', invitation: 'はなうた、うたうね' },
      charm: { label: 'おまじない', invitation: 'おまじない、かけるね' },
    },
  },
  voices: {
    title: '家族の声',
    empty: {
      title: '大好きな声を、お守りに',
      message:
        '{{seconds}}秒の声を{{max}}つまで録音できます。電波がなくても、お子さんが大きなボタンひとつで聞けます。',
      action: '最初の声を録音する',
    },
    unreadable: {
      title: '声を読みこめませんでした',
      message:
        '録音は消えていません。もう一度試すか、スマホを再起動してください。',
    },
    play: '{{label}}の声を聞く',
    playSlot: '{{label}}、{{picture}}',
    hint: 'なんかいでも おしてね',
    playing: 'こえが ながれているよ',
    pictures: {
      rabbit: 'うさぎ',
      penguin: 'ペンギン',
      owl: 'ふくろう',
      tortoise: 'かめ',
      elephant: 'ぞう',
    },
    slotGroup: '聞きたい声',
    record: '録音する',
    recordSlot: '録音する、{{picture}}',
    add: 'ほかの声を録音する',
    rerecord: '録り直す',
    rerecordLabel: '{{label}}の声を録り直す',
    rename: '名前を変更',
    renameLabel: '{{label}}の名前を変更',
    deleteLabel: '{{label}}の声を削除',
    duration: '{{seconds}}秒',
    slotCount: '{{max}}件中{{used}}件（このスマホにだけ保存）',
    missing: 'この声の録音が見つかりません。',
    unplayable:
      '再生できませんでした。もう一度押しても聞けないときは、録り直してください。',
    blocked: 'ブザーが鳴っています。止めてから、もう一度お試しください。',
    full: {
      title: '声は{{max}}つまでです',
      message:
        '新しい声を入れるには、「編集」からどれかを削除するか、録り直してください。',
      action: '声を編集する',
    },
    delete: {
      title: '「{{label}}」の声を\n削除しますか？',
      message: '削除した録音は、元に戻せません。',
      done: '声を削除しました',
    },
    name: {
      label: 'だれの声ですか？',
      empty: '名前を入力するか選んでください。',
      suggestions: '名前の候補',
      mum: 'ママ',
      dad: 'パパ',
      grandma: 'おばあちゃん',
      grandpa: 'おじいちゃん',
    },
  },
  recording: {
    title: '声を録音',
    promptTitle: '名前を呼んでから、たとえば',
    prompt: '「大丈夫だよ。大好きだよ。\nいつも思っているからね」',
    start: '録音を始める',
    ready: '{{seconds}}秒まで録音できます',
    readyHint: '近くで、ゆっくり話してください。',
    keepsPrevious: '新しい録音を保存するまで、「{{label}}」の声は残ります。',
    active: '録音中…',
    activeHint: '時間になると自動で止まります。',
    secondsLeft_other: '残り{{count}}秒',
    stop: '録音を終える',
    recorded: '録音できました',
    listen: '聞いてみる',
    keep: 'この声を保存',
    saved: '「{{label}}」の声を保存しました',
    quiet:
      '声がとても小さいようです。聞こえにくいときは、スマホに近づいて録り直してください。',
    problems: {
      interrupted:
        '録音が中断されました。保存済みの声はそのままです。もう一度お試しください。',
      failed:
        '録音を保存できませんでした。スマホの空き容量と、ほかのアプリがマイクを使っていないかを確認してください。保存済みの声はそのままです。',
      tooShort: '録音が短すぎました。もう一度、数秒ほど話してください。',
    },
    denied: {
      title: 'マイクを使えません',
      message:
        '録音にはマイクの許可が必要です。設定で許可してから、戻ってきてください。声はこのスマホにだけ保存されます。',
    },
    discard: {
      title: '録音を破棄しますか？',
      message: 'まだ保存されていません。',
    },
  },
};
