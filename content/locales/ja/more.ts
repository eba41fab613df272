import type { moreEn } from '../en/more';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const moreJa: JapaneseTranslation<typeof moreEn> = {
  more: {
    subtitle: '設定・家族・データ',
    emergencySection: 'もしものために',
    dataSection: 'データの管理',
    appSection: 'そなねこ',
    contacts: {
      title: '家族の連絡先',
      description: '「無事です」「助けて」を送る相手',
    },
    setup: {
      title: '緊急時の準備をチェック',
      description: 'ライトとブザーも試せます',
    },
    voices: {
      title: '家族の声',
      description: '子どもが何度でも聞ける声を録音',
    },
  },
  export: {
    title: 'データを書き出す',
    description:
      'バックアップはこのファイルだけです。個人情報を含むので、大切に保管してください。',
    progress: 'データと声を、ひとつのファイルにまとめています…',
    voicesOmitted:
      '次の声は読みこめなかったため、ファイルに入っていません：{{labels}}。録音しなおしてから、もう一度書き出してください。',
    errors: {
      unreadable:
        '一部のデータを読みこめないため、書き出せません。アプリを開きなおしてから、もう一度お試しください。',
      failed:
        'ファイルを書き出せませんでした。スマホの空き容量を確認して、もう一度お試しください。',
    },
  },
  import: {
    title: 'データを読みこむ',
    description: '書き出したファイルから復元',
    progress: 'ファイルを開いています…',
    restoreButton: '書き出したファイルから復元',
    confirmTitle: 'この内容で復元しますか？',
    replaceWarning:
      'いまのデータは、すべてこのファイルの内容に置きかわります。元には戻せません。',
    replace: '置きかえる',
    restore: '復元する',
    owner: '{{name}}さんのデータ',
    exportedOn: '{{date}}に書き出し',
    labels: {
      checked: 'そろえたもの',
      customItems: '自分で追加したもの',
      bestStreak: '最長の連続記録',
      contacts: '家族の連絡先',
      periods: '生理の記録',
      voices: '家族の声',
    },
    counts: {
      checked: '{{count}}点',
      customItems: '{{count}}点',
      bestStreak_other: '{{count}}日',
      contacts: '{{count}}人',
      periods: '{{count}}件',
      voices: '{{count}}件',
    },
    done: 'データを復元しました。',
    checkSetup: '許可を確認',
    unchanged: 'このスマホのデータは、そのままです。',
    writeFailed:
      '復元できませんでした。いまのデータはそのままです。スマホの空き容量を確認して、もう一度お試しください。',
    errors: {
      foreignFile: {
        title: 'そなねこのファイルではありません',
        message:
          '「データを書き出す」で作ったファイルを選んでください。名前は「sonaneko」で始まり「.json」で終わります。ZIPの場合は、先に展開してください。',
      },
      damaged: {
        title: 'ファイルが壊れています',
        message:
          '途中で切れたか、編集されたか、UTF-8以外の文字コードで保存された可能性があります。元のファイルをダウンロードしなおすか、もう一度書き出してください。',
      },
      newerVersion: {
        title: '新しいバージョンのファイルです',
        message:
          'このスマホのそなねこをアップデートしてから、もう一度選んでください。',
      },
      tooLarge: {
        title: 'ファイルが大きすぎます',
        message:
          'そなねこのファイルは20MB以下です。名前が「sonaneko」で始まるファイルを選んでください。',
      },
      unreadable: {
        title: 'ファイルを開けませんでした',
        message:
          'クラウドやメールにあるファイルは、スマホにダウンロードしてから選んでください。',
      },
    },
  },
  deleteProfile: {
    title: 'プロフィールを削除',
    description: 'すべて消して、最初からはじめる',
    confirmTitle: 'すべて削除しますか？',
    message:
      '回答、バッグの中身、連絡先、生理の記録、家族の声、お知らせの予定を、このスマホから消去します。元には戻せません。',
    exportHint:
      '残しておきたいときは、キャンセルして先に書き出してください。ほかの場所に保存したファイルは消えません。',
    confirm: 'すべて削除',
    done: 'プロフィールを削除しました。',
    failed:
      '削除できませんでした。データはそのままです。スマホの空き容量を確認して、もう一度お試しください。',
  },
};
