import type { ReactElement } from 'react';

import { ReminderNotice } from '@/components/ReminderNotice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppStore } from '@/contexts/StoreContext';
import { THEME_MODES } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

import { AnswerList } from './components/AnswerList';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useAppStore(state => state.tables.profile);
  const { language, themeMode } = useAppStore(state => state.tables.settings);
  const updateSettings = useAppStore(state => state.updateSettings);
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        <SectionTitle title={t('settings.answers')} />
        {profile && <AnswerList profile={profile} />}
        <ReminderNotice />
        <SectionTitle title={t('settings.language')} />
        <SegmentedControl
          label={t('settings.language')}
          value={language ?? 'system'}
          onChange={value =>
            updateSettings({ language: value === 'system' ? null : value })
          }
          options={[
            { value: 'system', label: t('settings.themes.system') },
            { value: 'ja', label: '日本語' },
            { value: 'en', label: 'English' },
          ]}
        />
        <SectionTitle title={t('settings.theme')} />
        <SegmentedControl
          label={t('settings.theme')}
          value={themeMode ?? 'system'}
          onChange={value => updateSettings({ themeMode: value })}
          options={THEME_MODES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
        />
      </ScrollContent>
    </Screen>
  );
}
