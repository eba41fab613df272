import type { ComponentType } from 'react';

/** A getter per route, so that a screen's module loads when it first opens. */
export type ScreenLoaders<ParamList> = {
  [Name in keyof ParamList]: () => ComponentType<{
    route: { params: ParamList[Name] };
  }>;
};
