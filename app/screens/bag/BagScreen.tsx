import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { BagMode, TabParamList } from '@/app/navigation/routeTypes';
import { Screen } from '@/components/screen/Screen';
import { TiltedBand } from '@/components/screen/TiltedBand';

import { BagHeader } from './components/BagHeader';
import { Checklist } from './components/Checklist';
import { ModeSwitch } from './components/ModeSwitch';
import { ShareListFab } from './components/ShareListFab';
import { ShoppingList } from './components/ShoppingList';

export function BagScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Bag'>): ReactElement {
  const mode = route.params?.mode ?? 'checklist';
  const setMode = (nextMode: BagMode): void =>
    navigation.setParams({ mode: nextMode });
  const listHeader = (
    <>
      <TiltedBand />
      <ModeSwitch mode={mode} onChange={setMode} />
    </>
  );
  return (
    <Screen
      header={<BagHeader />}
      fab={mode === 'shopping' && <ShareListFab />}
    >
      {mode === 'checklist' ? (
        <Checklist header={listHeader} />
      ) : (
        <ShoppingList
          header={listHeader}
          onShowChecklist={() => setMode('checklist')}
        />
      )}
    </Screen>
  );
}
