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
      description: '「無事です」「助けて」の宛先',
    },
    setup: {
      title: '緊急時の準備をチェック',
      description: 'ライトとブザーも試せます',
    },
    voices: {
      title: '家族の声',
      description: '子どもが何度でも聞ける声',
    },
  },
  export: {
    title: 'データを書き出す',
    description: '唯一のバックアップです。\n個人情報を含むので大切に。',
    progress: 'ファイルにまとめています…',
    voicesOmitted:
      '次の声は読みこめなかったため、ファイルに入っていません：{{labels}}。録音しなおしてから、もう一度書き出してください。',
    errors: {
      unreadable:
        '一部のデータを読みこめないため、書き出せません。アプリを開きなおしてから、もう一度お試しください。',
      failed:
        '書き出せませんでした。スマホの空き容量を確認して、もう一度お試しください。',
    },
  },
  import: {
    title: 'データを読みこむ',
    description: '書き出したファイルから復元',
    progress: 'ファイルを開いています…',
    restoreButton: '書き出したファイルから復元',
    confirmTitle: '復元しますか？',
    replaceWarning:
      'いまのデータはすべて、ファイルの内容に置きかわります。元には戻せません。',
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
      checked: '{{count}}品',
      customItems: '{{count}}品',
      bestStreak_other: '{{count}}日',
      contacts: '{{count}}人',
      periods: '{{count}}件',
      voices: '{{count}}件',
    },
    done: '復元しました。',
    checkSetup: '許可を確認',
    unchanged: 'いまのデータはそのままです。',
    writeFailed:
      '復元できませんでした。いまのデータはそのままです。スマホの空き容量を確認して、もう一度お試しください。',
    errors: {
      foreignFile: {
        title: 'そなねこ以外の\nファイルです',
        message:
          '「データを書き出す」で作ったファイルを選んでください。名前は「sonaneko」で始まり「.json」で終わります。ZIPの場合は、先に展開してください。',
      },
      damaged: {
        title: 'ファイルが壊れています',
        message:
          '途中で切れたか、編集されたか、UTF-8以外の文字コードで保存された可能性があります。元のファイルをダウンロードしなおすか、もう一度書き出してください。',
      },
      newerVersion: {
        title: 'アップデートが\n必要です',
        message:
          '新しいバージョンのファイルです。\nそなねこをアップデートしてから、もう一度選んでください。',
      },
      tooLarge: {
        title: 'ファイルが大きすぎます',
        message:
          '読みこめるのは20MBまでです。名前が「sonaneko」で始まるものを選んでください。',
      },
      unreadable: {
        title: 'ファイルを開けません',
        message:
          'クラウドやメールにあるファイルは、スマホにダウンロードしてから選んでください。',
      },
    },
  },
  deleteProfile: {
    title: 'プロフィールを削除',
    description: 'すべて消して、はじめから',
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
  donations: {
    title: '寄付のご報告',
    description: '売上の一部の使いみち',
    pledgeCaption: 'わたしたちの約束',
    pledge: '売上の一部を、\n被災女性の支援に',
    speech: '支援を続ける非営利団体に寄付するよ。',
    emptyTitle: 'まだ寄付は行っていません',
    emptyMessage: '寄付のあと、ここでご報告します',
    upcoming: 'これからご報告すること',
    facts: {
      amount: {
        title: '寄付した金額',
        description: '販売期間ごとの金額と合計',
      },
      receipt: {
        title: '領収書',
        description: '拡大できる画像で掲載します',
      },
      timing: {
        title: '寄付のたびに',
        description: '次のアップデートで掲載します',
      },
    },
    reports: '販売期間ごとの寄付',
    total_other: 'これまでの合計（{{count}}回）',
    amount: '{{amount}}円',
    period: '{{first}}〜{{last}}',
    viewReceipt: '領収書を見る',
    receipt: '領収書',
    receiptLabel: '{{period}}分、{{amount}}の領収書',
    zoom: '表示の大きさ',
    scale: '{{scale}}倍',
  },
  about: {
    title: 'そなねこについて',
    heading: 'アプリ情報',
    description: 'プライバシー・出典など',
    version: 'バージョン {{version}}',
    speech: 'ヨルだよ。「そなえ」と「ねこ」で、そなねこ。',
    privacy: {
      title: 'データはスマホの中だけ',
      storage:
        'アカウント登録も、広告も、利用状況の解析もありません。回答、連絡先、生理の記録、家族の声が、開発元に送られることはありません。',
      sharing:
        'データが外に出るのは、ご自身でSMSの送信、シェア、書き出しをしたときだけです。クラウドには保存しないので、機種変更の前には書き出しをしてください。',
    },
    permissionSection: '許可をお願いする理由',
    permissions: {
      notifications: {
        title: '通知',
        reason:
          'きょうのひとつ、期限、補充、点検のお知らせに。プライベートな内容は出ません。',
      },
      location: {
        title: '位置情報',
        reason:
          '「無事です」「助けて」のSMSに現在地をのせます。保存はしません。',
      },
      camera: {
        title: 'カメラ',
        reason: 'ライトをつけるためだけに使います。撮影はしません。',
      },
      microphone: {
        title: 'マイク',
        reason: '家族の声を録音するときだけ使います。',
      },
    },
    contentSection: '掲載している情報について',
    sources: {
      title: '出典',
      description: '内容のもとになった公開資料',
      note: '各発行元が、そなねこを監修・推奨しているわけではありません。内容は変わることがあるため、最新の情報もあわせて確認してください。',
    },
    notMedical:
      'そなねこの内容は、備えのための一般的な情報で、医学的な助言ではありません。体調や薬のことは、医師・助産師・薬剤師にご相談ください。災害時は自治体などの指示に従ってください。',
    creditSection: 'クレジット',
    credits: {
      font: {
        title: '書体',
        description:
          'Zen Maru Gothic\n© 2021 The Zen Maru Gothic Project Authors\nSIL Open Font License 1.1',
      },
      icons: {
        title: 'アイコン',
        description: 'Material Design Icons\nPictogrammers\nApache License 2.0',
      },
      japaneseVoice: {
        title: '日本語の声とハミング',
        description:
          'HTS voice tohoku-f01で合成\n高さ・タイミング・声質を変更\n© 2015 Intelligent Communication Network (Ito-Nose) Laboratory, Tohoku University\nCC BY 4.0 creativecommons.org/licenses/by/4.0',
      },
      englishVoice: {
        title: '英語の声',
        description:
          'CMU ARCTIC SLTで合成・加工\n© 2003 Carnegie Mellon University',
      },
    },
    libraries: {
      title: 'オープンソース',
      description: 'ライブラリとそのライセンス',
    },
    license: 'ライセンス',
    noNotice:
      'このライブラリは{{license}}ライセンスで公開されています。個別の表示文は付属していません。',
  },
};
