import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ArticleParamList } from './routes/articleRoutes';
import type { BagParamList } from './routes/bagRoutes';
import type { ComfortParamList } from './routes/comfortRoutes';
import type { EmergencyParamList } from './routes/emergencyRoutes';
import type { MoreParamList } from './routes/moreRoutes';

export type BagMode = 'checklist' | 'shopping';

export type TabParamList = {
  Home: undefined;
  Bag: { mode: BagMode } | undefined;
  Articles: undefined;
  Records: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
} & ArticleParamList &
  BagParamList &
  ComfortParamList &
  EmergencyParamList &
  MoreParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface
    interface RootParamList extends RootStackParamList {}
  }
}
