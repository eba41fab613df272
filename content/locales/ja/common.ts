import type { commonEn } from '../en/common';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const commonJa: JapaneseTranslation<typeof commonEn> = {
  common: {
    appName: 'そなねこ',
    back: '戻る',
    cancel: 'キャンセル',
    clearSearch: '検索をクリア',
    close: '閉じる',
    decrease: '{{label}}を減らす',
    delete: '削除',
    discard: '破棄する',
    discardMessage: '変更した内容は、まだ保存されていません。',
    discardTitle: '変更を破棄しますか？',
    done: '完了',
    edit: '編集',
    emergency: '緊急のとき',
    increase: '{{label}}を増やす',
    listSeparator: '、',
    notNow: 'あとで',
    ok: 'OK',
    openSettings: '設定を開く',
    retry: 'もう一度',
    save: '保存',
    share: 'シェア',
    shareFailed: '共有画面を開けませんでした。もう一度お試しください。',
    sos: 'SOS',
    sosLabel: 'SOS、緊急の画面を開く',
    tooLong: '{{max}}文字以内で入力してください。',
    undo: '元に戻す',
  },
  tabs: {
    home: 'ホーム',
    bag: 'バッグ',
    articles: 'よみもの',
    records: 'きろく',
    more: 'その他',
  },
  launch: {
    loading: 'バッグを開いています…',
    storage: {
      title: 'バッグを開けませんでした',
      message:
        '保存データを読みこめません。\nデータは消えていません。\nもう一度試すか、\nスマホを再起動してください。',
    },
    render: {
      title: '画面を開けませんでした',
      message:
        'データは無事です。もう一度お試しください。下の「緊急のとき」はそのまま使えます。',
      emergencyMessage:
        'もう一度お試しください。110番・119番へは、下のボタンから電話できます。',
    },
  },
  storage: {
    readFailed: '一部を読みこめません。\nデータは消えていません。',
    writeFailed: 'まだ保存できていません。\n空き容量をご確認ください。',
    corrupt: '保存データの一部が壊れていました。ほかのデータは残っています。',
    changeRefused: '保存済みのデータを守るため、この変更は行いませんでした。',
  },
  notifications: {
    channel: 'お知らせ',
    disabled:
      '通知がオフのため、お知らせを届けられません。大事なことはホームに表示します。',
    enable: 'オンにする',
    daily: {
      title: 'きょうのひとつ',
      body: 'バッグに入れるものを選んだよ。いっしょに探そう。',
      itemBody: 'きょうは「{{item}}」。いっしょに探そう。',
    },
    expiry: {
      title: 'もうすぐ期限だよ',
      body: 'バッグの中に、そろそろ入れかえたいものがあるよ。',
      itemBody: '「{{item}}」を、そろそろ入れかえよう。',
    },
    review: {
      title: 'バッグの点検の日だよ',
      body: '3か月たったよ。期限と電池を見てみよう。',
    },
    supplies: {
      title: 'ヨルからのお知らせ',
      body: 'バッグのことで、ひとつ聞きたいことがあるよ。',
    },
  },
};
