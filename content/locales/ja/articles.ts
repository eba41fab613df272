import type { articlesEn } from '../en/articles';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const articlesJa: JapaneseTranslation<typeof articlesEn> = {
  articles: {
    subtitle: '公的な情報をもとにした{{total}}本',
    search: 'よみものを検索',
    topicFilter: 'テーマ',
    topics: {
      all: 'すべて',
      body: 'からだ',
      safety: '身を守る',
      family: '家族',
      hazards: '災害別',
      home: '暮らし',
    },
    minutes: '約{{minutes}}分',
    minutesAndTopic: '約{{minutes}}分・{{topic}}',
    read: '読了',
    progress: '読んだ記事 {{readCount}} / {{total}}',
    resultCount_other: '{{count}}本見つかりました',
    recommendation: {
      caption: 'ヨルのおすすめ',
      doneCaption: 'おつかれさま',
      doneTitle: 'おすすめは\nぜんぶ読んだね',
    },
    noMatch: {
      title: '見つからなかったよ',
      message: '「{{query}}」の記事はありません。\n短い言葉でお試しください。',
      topicMessage:
        '「{{topic}}」のテーマには、\n「{{query}}」の記事はありません。',
      action: 'すべて表示する',
      topicAction: 'すべてのテーマから探す',
    },
  },
  reader: {
    sourceCount_other: '出典{{count}}件',
    readMark: '読み終えた',
    sensitiveReadMark:
      'スマホを誰かに見られたときのため、このよみものには自動で印を付けません。',
    relatedItems: 'バッグに入れておきたいもの',
    sources: '出典',
    disclaimer:
      '一般的な情報です。災害時は自治体の指示に従ってください。体調や薬についての判断は、医師や薬剤師にご相談ください。',
  },
  relatedArticles: {
    title: '関連するよみもの',
  },
  sources: {
    descriptionNote: 'ページ名ではなく、内容の説明です',
  },
};
