import type { profileEn } from '../en/profile';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const profileJa: JapaneseTranslation<typeof profileEn> = {
  profile: {
    questions: {
      household: {
        label: '家族構成',
        title: 'だれと\n暮らしてる？',
        hint: 'はじめまして、ヨルだよ。\nいくつでも選んでね。',
      },
      topWorry: {
        label: 'いちばんの心配',
        title: 'いちばん\n心配なことは？',
        hint: 'ひとつ選んでね。先にそろえるよ。',
      },
      periodTracking: {
        label: '生理の記録',
        title: '生理の記録を\nつける？',
        hint: '次の生理が近づいたら、\nナプキンが足りるか聞くね。',
      },
      displayName: {
        label: '名前',
        title: 'なんて\n呼べばいい？',
        hint: '「無事です」などのSMSに使うよ。\n家族にわかる名前にしてね。',
      },
      reminderTime: {
        label: '毎日のお知らせ',
        title: '何時に\n知らせる？',
        hint: 'お知らせは1日1回。\n用意できた日は送らないよ。',
      },
    },
    household: {
      alone: 'ひとり暮らし',
      partner: 'パートナー',
      children: '子ども',
      parents: '親・介護中の家族',
      pets: 'ペット',
      pregnant: '妊娠中',
    },
    counts: {
      children: '子どもの人数',
      parents: '親・要介護の人数',
      pets: 'ペットの数',
    },
    worries: {
      hygiene: { title: '生理・衛生', description: 'ナプキン、トイレ、お風呂' },
      safety: { title: '身の安全', description: '夜道や避難所での防犯' },
      health: { title: '体調・薬', description: '薬切れや、体調の悪化' },
      familyCare: {
        title: '家族のケア',
        description: '子ども、親、ペットのこと',
      },
      generalPreparedness: {
        title: '何をすればいいか',
        description: 'まずは基本からそろえたい',
      },
    },
    tracking: {
      on: { title: '記録する', description: '日付だけを、ワンタップで' },
      off: { title: '今はしない', description: 'あとから変えられます' },
      privacyNote: '記録はこのスマホの中だけ。通知に「生理」とは表示しません。',
      pregnancyNote: '妊娠中はお休みするね。\n産後のためにオンでもいいよ。',
    },
    nameLabel: 'あなたの名前',
    nameHint: 'ニックネームでもOK。{{max}}文字まで。',
    everyDayAt: '毎日',
    hour: '時',
    minute: '分',
    errors: {
      noHousehold: 'ひとつ以上選んでください。',
      noWorry: 'いちばん近いものを選んでください。',
      emptyName: '名前を入力してください。',
      longName: '{{max}}文字以内で入力してください。',
    },
  },
  onboarding: {
    step: '{{step}} / {{total}}',
    next: '次へ',
    finish: 'バッグをつくる',
    privacy: '登録不要。データはこのスマホの中だけ。',
    reveal: {
      caption_other: 'あなたに合わせた{{count}}品',
      title: '{{name}}さんの\nバッグリスト',
      speech: 'まずはここから。\n1日ひとつでいいよ。',
      start: 'はじめる',
      reasons: {
        pregnancy: '妊娠中だから',
        child: '子どもと暮らしているから',
        care: 'ケアする家族がいるから',
        pet: 'ペットがいるから',
        worry: 'いちばんの心配にそなえて',
        baseOrder: '避難所で不足しやすいから',
      },
    },
  },
  settings: {
    title: '設定',
    description: '回答、お知らせ、言語、テーマ',
    answers: 'あなたの回答',
    language: '言語',
    theme: 'テーマ',
    themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
    on: 'オン',
    off: 'オフ',
    saved: '保存しました。',
    bagUpdated: 'バッグの順番を更新しました。チェックはそのままです。',
    dependents: {
      children_other: '子ども{{count}}人',
      parents_other: '親・介護{{count}}人',
      pets_other: 'ペット{{count}}匹',
    },
  },
};
