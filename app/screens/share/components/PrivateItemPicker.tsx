import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { ListCard } from '@/components/ListCard';
import { RowContent } from '@/components/RowContent';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useTranslation } from '@/hooks/useTranslation';

interface PrivateItemPickerProps {
  items: readonly BagItem[];
  addedIds: readonly string[];
  onChange: (addedIds: string[]) => void;
}

export function PrivateItemPicker({
  items,
  addedIds,
  onChange,
}: PrivateItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListCard>
      <View style={styles.heading}>
        <RowContent
          icon="eye-off-outline"
          title={t('share.privateTitle')}
          description={t('share.privateDescription')}
        />
      </View>
      {items.map(({ id, text }) => {
        const isAdded = addedIds.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isAdded}
            onPress={() =>
              onChange(
                isAdded
                  ? addedIds.filter(other => other !== id)
                  : [...addedIds, id]
              )
            }
            style={styles.row}
          >
            <CheckMark isChecked={isAdded} />
            <AppText variant="rowTitle" style={styles.title}>
              {text[language].title}
            </AppText>
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 12 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
