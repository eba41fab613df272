import type { moreEn } from '../en/more';
import type { JapaneseTranslation } from '../JapaneseTranslation';

export const moreJa: JapaneseTranslation<typeof moreEn> = {
  more: {
    subtitle: '設定・家族・データ',
    emergencySection: 'もしものために',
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
};
