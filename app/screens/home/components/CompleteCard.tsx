import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ReviewDateTag } from '@/components/ReviewDateTag';
import { useTranslation } from '@/hooks/useTranslation';

import { CardHeading } from './CardHeading';

export function CompleteCard({ isDue }: { isDue: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const key = isDue ? 'reviewDue' : 'complete';
  return (
    <Card>
      <CardHeading
        badge={
          <IconBadge
            icon={isDue ? 'clipboard-check' : 'medal'}
            tone="accent"
            size={56}
          />
        }
        caption={t(`home.${key}.caption`)}
        title={t(`home.${key}.title`)}
      />
      <AppText>{t(`home.${key}.message`)}</AppText>
      {!isDue && <ReviewDateTag />}
      <Button
        label={t(`home.${key}.action`)}
        variant={isDue ? 'filled' : 'tonal'}
        onPress={() => navigation.navigate('Review')}
      />
    </Card>
  );
}
