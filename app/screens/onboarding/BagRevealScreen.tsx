import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { MascotHero } from '@/components/mascot/MascotHero';
import { RowContent } from '@/components/RowContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { CATEGORY_APPEARANCE } from '@/constants/appearance';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { getNextUpItems, getPriorityReason } from '@/domain/plan';
import { useTranslation } from '@/hooks/useTranslation';
import { selectItemStates, selectRequiredItems } from '@/store/selectors';

export function BagRevealScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const navigation = useNavigation();
  const profile = useAppStore(state => state.tables.profile);
  const requiredItems = useAppStore(selectRequiredItems);
  const itemStates = useAppStore(selectItemStates);
  if (!profile) return null;

  return (
    <Screen
      header={<StatusBarInset backgroundColor={colors.headerBackground} />}
      footer={
        <Button
          label={t('onboarding.reveal.start')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScrollContent>
        <MascotHero
          pose="carrying"
          caption={t('onboarding.reveal.caption', {
            count: requiredItems.length,
          })}
          title={t('onboarding.reveal.title', { name: profile.displayName })}
          speech={t('onboarding.reveal.speech')}
        />
        <ListCard>
          {getNextUpItems(requiredItems, itemStates).map(item => (
            <View key={item.id} style={styles.row}>
              <RowContent
                icon={item.icon}
                iconTone={CATEGORY_APPEARANCE[item.category].tone}
                title={item.text[language].title}
                description={t(
                  `onboarding.reveal.reasons.${getPriorityReason(item, profile)}`
                )}
              />
            </View>
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
