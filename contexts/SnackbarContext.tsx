import { createContext, use, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarMessage {
  text: string;
  actions?: SnackbarAction[];
}

/** Replaces the visible message; null hides it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

const MessageContext = createContext<SnackbarMessage | null>(null);
const ShowContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowContext);
  if (!showSnackbar)
    throw new Error('useShowSnackbar requires a SnackbarProvider');
  return showSnackbar;
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return use(MessageContext);
}
