import type { StoreApi } from 'zustand/vanilla';

interface WaitOptions {
  signal: AbortSignal;
  timeoutMs?: number;
}

/** Resolves when `predicate` holds, `signal` aborts or `timeoutMs` elapses. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  { signal, timeoutMs }: WaitOptions
): Promise<void> {
  if (signal.aborted || predicate(store.getState())) return;
  await new Promise<void>(resolve => {
    const timer =
      timeoutMs === undefined ? undefined : setTimeout(finishWait, timeoutMs);
    const unsubscribe = store.subscribe(state => {
      if (predicate(state)) finishWait();
    });
    signal.addEventListener('abort', finishWait);

    function finishWait(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
