import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useListProps } from '@/components/screen/ScrollContent';
import { PACKAGE_NOTICES } from '@/content/credits/licenseNotices';
import { useTranslation } from '@/hooks/useTranslation';

export function LibrariesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listProps = useListProps();
  return (
    <Screen header={<ScreenHeader title={t('about.libraries.title')} />}>
      <FlatList
        {...listProps}
        data={PACKAGE_NOTICES}
        keyExtractor={notice => notice.name}
        renderItem={({ item: { name, license }, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === PACKAGE_NOTICES.length - 1}
          >
            <LinkRow
              icon="package-variant-closed"
              iconTone="violet"
              title={name}
              description={license}
              onPress={() => navigation.navigate('License', { name })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
