import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { StoreContext } from '@/contexts/StoreContext';

import { useDeferredAppStore } from '../useDeferredAppStore';

const selectCount = ({ count }) => ({ count });
const selectLabel = ({ label }) => label;

function renderSelector(selector) {
  const store = createStore(() => ({ count: 1, label: 'first' }));
  const hook = renderHook(useDeferredAppStore, {
    initialProps: selector,
    wrapper: ({ children }) => (
      <StoreContext value={store}>{children}</StoreContext>
    ),
  });
  return { store, ...hook };
}

it('returns the selected value after a change', () => {
  const { store, result } = renderSelector(selectCount);

  act(() => store.setState({ count: 2 }));

  expect(result.current).toEqual({ count: 2 });
});

it('returns the initial value after a change is reverted before it renders', () => {
  const { store, result } = renderSelector(selectCount);

  act(() => {
    store.setState({ count: 2 });
    store.setState({ count: 1 });
  });

  expect(result.current).toEqual({ count: 1 });
});

it('keeps the reference when the selected value is shallowly equal', () => {
  const { store, result } = renderSelector(selectCount);
  const initialValue = result.current;

  act(() => store.setState({ label: 'second' }));

  expect(result.current).toBe(initialValue);
});

it('follows a new selector', () => {
  const { result, rerender } = renderSelector(selectCount);

  rerender(selectLabel);

  expect(result.current).toBe('first');
});
