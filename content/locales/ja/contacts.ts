import type { contactsEn } from '../en/contacts';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const contactsJa: JapaneseTranslation<typeof contactsEn> = {
  contacts: {
    title: '家族の連絡先',
    count: '{{max}}人中 {{contactCount}}人',
    add: '連絡先を追加',
    editTitle: '連絡先を編集',
    editLabel: '{{name}}、{{phone}}を編集',
    deleteLabel: '{{name}}を削除',
    deleteTitle: '「{{name}}」を\n削除しますか？',
    deleteMessage: '{{phone}}は、\n緊急のSMSの宛先から外れます。',
    saved: '「{{name}}」を保存しました。',
    empty: {
      title: 'だれに無事を知らせる？',
      message:
        'まず連絡したい人を教えてね。\nワンタップで、みんなへのSMSを\n現在地つきで用意するよ。',
    },
    unreadable: {
      title: '連絡先を開けません',
      message:
        'データは消えていません。\nもう一度試すか、\nスマホを再起動してください。',
    },
    usage:
      '「無事です」「助けて」は、ここにいる全員が宛先になります。番号はこのスマホにだけ保存します。',
    full: '登録できるのは{{max}}人までです。追加するには、1人削除してください。',
    locationPrompt:
      '緊急時に慌てないよう、保存後に位置情報の許可をたずねることがあります。',
    name: '名前',
    phone: '電話番号',
    phoneHint:
      'SMSを受け取れる携帯の番号。ハイフンはあってもなくてもかまいません。',
    emptyName: '名前を入力してください。',
    phoneErrors: {
      empty: '電話番号を入力してください。',
      invalidCharacter:
        '数字で入力してください。文字や「#」「*」などの記号は使えません。',
      misplacedPlus: '「+」は、+81のように先頭にだけ使えます。',
      tooShort: '桁数が足りません。{{min}}桁以上で入力してください。',
      tooLong: '桁数が多すぎます。{{max}}桁までの番号を1つ入力してください。',
      duplicate: 'この番号は「{{name}}」で登録済みです。',
    },
  },
};
