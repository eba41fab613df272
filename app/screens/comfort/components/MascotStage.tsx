import { useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Cue } from '@/content/comfort/ComfortClip';
import { useTranslation } from '@/hooks/useTranslation';

import { useStrokeGesture } from '../hooks/useStrokeGesture';
import { BreathingDisc } from './BreathingDisc';
import { LeaningMascot } from './LeaningMascot';

const MIN_SIZE = 200;
const MAX_SIZE = 520;
const MASCOT_RATIO = 0.6;

interface MascotStageProps {
  breath: Cue['breath'];
  onStroke: () => void;
}

/** Yoru on the moon, as large as the free space allows. It is also a button. */
export function MascotStage({
  breath,
  onStroke,
}: MascotStageProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState(MIN_SIZE);
  const { gesture, lean, simulateStroke } = useStrokeGesture(size, onStroke);
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)))
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.target}>
          <Pressable
            role="button"
            aria-label={t('comfort.stroke')}
            onPress={simulateStroke}
          >
            <BreathingDisc size={size} breath={breath}>
              <LeaningMascot
                size={Math.round(size * MASCOT_RATIO)}
                lean={lean}
              />
            </BreathingDisc>
          </Pressable>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    marginHorizontal: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that its size cannot change the measured layout.
  target: { position: 'absolute' },
});
