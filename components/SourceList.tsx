import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Source } from '@/content/sources/Source';
import { SOURCES } from '@/content/sources/sources';
import { useLanguage } from '@/contexts/LanguageContext';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from './AppText';
import { ListCard } from './ListCard';

function SourceRow({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasTitle = 'title' in source;
  const glossKey = language === 'en' ? 'englishGloss' : 'japaneseGloss';
  const note = hasTitle ? source[glossKey] : t('sources.descriptionNote');
  return (
    <View accessible style={styles.row}>
      <AppText variant="captionBold" color="primary">
        {source.publisher[language]}
      </AppText>
      <AppText variant="caption" selectable>
        {hasTitle ? source.title : source.description[language]}
      </AppText>
      {note ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** A card with the publisher and title of each source, in register order. */
export const SourceList = memo(function SourceList({
  sourceIds,
}: {
  sourceIds: readonly string[];
}): ReactElement {
  return (
    <ListCard>
      {SOURCES.filter(({ id }) => sourceIds.includes(id)).map(source => (
        <SourceRow key={source.id} source={source} />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 2 },
});
