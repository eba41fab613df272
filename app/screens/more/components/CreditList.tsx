import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { ListCard } from '@/components/ListCard';
import { useTranslation } from '@/hooks/useTranslation';

const ASSET_CREDITS = [
  { key: 'font', name: 'Zen Maru Gothic', icon: 'format-font' },
  { key: 'icons', name: 'Material Design Icons', icon: 'shape' },
  { key: 'japaneseVoice', name: 'tohoku-f01', icon: 'music-note' },
  { key: 'englishVoice', name: 'CMU ARCTIC SLT', icon: 'waveform' },
] as const;

export function CreditList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {ASSET_CREDITS.map(({ key, name, icon }) => (
        <LinkRow
          key={key}
          icon={icon}
          iconTone="violet"
          title={t(`about.credits.${key}.title`)}
          description={t(`about.credits.${key}.description`)}
          onPress={() => navigation.navigate('License', { name })}
        />
      ))}
      <LinkRow
        icon="code-tags"
        iconTone="violet"
        title={t('about.libraries.title')}
        description={t('about.libraries.description')}
        onPress={() => navigation.navigate('Libraries')}
      />
    </ListCard>
  );
}
