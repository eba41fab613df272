import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { SosButton } from '@/components/SosButton';
import { NIGHT_COLORS } from '@/constants/comfortColors';
import { THEMES } from '@/constants/theme';
import type { ComfortMode } from '@/content/comfort/ComfortClip';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useGutter } from '@/hooks/useGutter';
import { useTranslation } from '@/hooks/useTranslation';

import { Caption } from './components/Caption';
import { MascotStage } from './components/MascotStage';
import { ModePicker } from './components/ModePicker';
import { NightSky } from './components/NightSky';
import { useComfortPlayback } from './hooks/useComfortPlayback';

export function ComfortScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const [mode, setMode] = useState<ComfortMode>('breathe');
  const { cue, isSilent, hasPlayed, handleStroke, stopPlayback } =
    useComfortPlayback(mode);
  const idleHint = t(hasPlayed ? 'comfort.hintAgain' : 'comfort.hint');
  const playbackHint = isSilent ? t('comfort.silent') : null;

  function selectMode(nextMode: ComfortMode): void {
    if (nextMode !== mode) stopPlayback();
    setMode(nextMode);
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
        <NightSky />
        <StatusBarInset />
        <View style={[styles.header, { paddingHorizontal: gutter }]}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
            style={styles.closeButton}
          />
          <SosButton />
        </View>
        <ScrollContent
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <MascotStage breath={cue?.breath} onStroke={handleStroke} />
          <Caption
            text={cue?.text ?? t(`comfort.modes.${mode}.invitation`)}
            hint={cue ? playbackHint : idleHint}
          >
            {cue && (
              <Button
                label={t('comfort.stop')}
                icon="stop"
                variant="text"
                isSmall
                onPress={stopPlayback}
              />
            )}
          </Caption>
          <View style={styles.controls}>
            <ModePicker selectedMode={mode} onSelect={selectMode} />
            <Button
              label={t('voices.title')}
              icon="account-voice"
              onPress={() => navigation.navigate('Voices')}
            />
          </View>
        </ScrollContent>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: NIGHT_COLORS.zenith },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 8,
  },
  closeButton: { marginLeft: -12 },
  content: { flexGrow: 1, gap: 0 },
  controls: { gap: 12, marginTop: 4 },
});
