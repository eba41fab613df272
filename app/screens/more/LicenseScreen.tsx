import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Tag } from '@/components/Tag';
import { findLicenseNotice } from '@/content/credits/licenseNotices';
import { useTranslation } from '@/hooks/useTranslation';

export function LicenseScreen({
  route: {
    params: { name },
  },
}: {
  route: { params: { name: string } };
}): ReactElement {
  const { t } = useTranslation();
  const notice = findLicenseNotice(name);
  if (!notice) throw new Error(`No licence notice has name "${name}"`);

  const text = notice.text || t('about.noNotice', { license: notice.license });
  return (
    <Screen header={<ScreenHeader title={t('about.license')} />}>
      <ScrollContent>
        <Card>
          <AppText role="heading" variant="subheading">
            {name}
          </AppText>
          <Tag icon="scale-balance" tone="violet" label={notice.license} />
          {text.split('\n\n').map((paragraph, index) => (
            <AppText key={index} variant="caption" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
