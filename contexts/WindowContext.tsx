import { createContext, use } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

const WindowContext = createContext(Dimensions.get('window'));

/** Holds one Dimensions subscription, where useWindowDimensions adds one per component. */
export function WindowProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <WindowContext value={useWindowDimensions()}>{children}</WindowContext>
  );
}

export function useWindow(): ReturnType<typeof useWindowDimensions> {
  return use(WindowContext);
}
