import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

import {
  useShowSnackbar,
  useSnackbarMessage,
} from '@/contexts/SnackbarContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { MessageSnackbar } from './MessageSnackbar';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows the current snackbar message while its screen is focused. */
export function SnackbarHost(): ReactElement | null {
  const showSnackbar = useShowSnackbar();
  const currentMessage = useSnackbarMessage();
  const message = useIsFocused() ? currentMessage : null;
  useAnnouncement(message?.text);

  // Paper's own timer does not restart when one message replaces another.
  useEffect(() => {
    if (!message) return undefined;
    const durationMs = message.actions?.length
      ? ACTION_DURATION_MS
      : DURATION_MS;
    const timer = setTimeout(() => showSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [message, showSnackbar]);

  if (!message) return null;
  return (
    <MessageSnackbar message={message} onDismiss={() => showSnackbar(null)} />
  );
}
