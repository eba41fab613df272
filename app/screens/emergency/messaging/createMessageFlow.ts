import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { formatStatusMessage } from '@/content/formatStatusMessage';
import type { StatusKind } from '@/content/formatStatusMessage';
import type { Services } from '@/services/Services';
import type { AppStore } from '@/store/AppState';
import { getLanguage } from '@/store/selectors';

import type { LocationTracker } from './createLocationTracker';
import type { ComposedMessage, MessageState } from './MessageState';
import { resolveLocation } from './resolveLocation';
import type { LocationResult } from './resolveLocation';
import { waitForState } from './waitForState';

export interface MessageFlow {
  store: StoreApi<MessageState>;
  /** During a wait, a second call only replaces `kind`. */
  start(kind: StatusKind, options?: { allowsNoRecipients: boolean }): void;
  skipLocation(): void;
  /** Opens the composed message again, for `phone` alone if it is given. */
  reopenComposer(phone?: string): void;
  /** Ends a wait without opening the composer; a composed message stays. */
  cancelWait(): void;
  dismiss(): void;
  /** Call on foreground: a composer that iOS fails to present never resolves. */
  clearComposerLock(): void;
}

interface FlowDependencies {
  services: Services;
  appStore: AppStore;
  tracker: LocationTracker;
  onComposerOpen: () => void;
}

interface PendingRequest {
  kind: StatusKind;
  controller: AbortController;
}

/** Awaits hydration and location, then opens one SMS composer. */
export function createMessageFlow({
  services,
  appStore,
  tracker,
  onComposerOpen,
}: FlowDependencies): MessageFlow {
  const { clock, localeProvider, logger, smsComposer } = services;
  const store = createStore<MessageState>()(() => ({ stage: 'idle' }));
  const setState = (state: MessageState): void => store.setState(state, true);
  let pendingRequest: PendingRequest | null = null;
  let isComposerOpen = false;

  async function openComposer(
    message: ComposedMessage,
    recipients = message.recipients
  ): Promise<void> {
    isComposerOpen = true;
    onComposerOpen();
    const opening = smsComposer.open({ recipients, body: message.body });
    setState(message);
    const result = await opening.catch(error => {
      logger.logError('SmsComposer.open failed', error);
      return 'failed' as const;
    });
    isComposerOpen = false;
    if (result !== 'closed' && store.getState() === message)
      setState({ ...message, outcome: result, openedPhones: [] });
  }

  function abortRequest(): void {
    pendingRequest?.controller.abort();
    pendingRequest = null;
  }

  function composeMessage({ location, problem }: LocationResult): void {
    if (!pendingRequest) return;
    const { kind } = pendingRequest;
    abortRequest();
    const { contacts, profile } = appStore.getState().tables;
    void openComposer({
      stage: 'composed',
      kind,
      outcome: 'opened',
      body: formatStatusMessage(
        {
          kind,
          senderName: profile?.displayName,
          location,
          now: clock.getNow(),
        },
        getLanguage(appStore.getState(), localeProvider)
      ),
      recipients: contacts.map(contact => contact.phone),
      locationProblem: problem,
      openedPhones: [],
    });
  }

  async function runRequest(
    request: PendingRequest,
    allowsNoRecipients: boolean
  ): Promise<void> {
    const { signal } = request.controller;
    if (!appStore.getState().isHydrated) {
      setState({ stage: 'loading' });
      await waitForState(appStore, state => state.isHydrated, { signal });
      if (signal.aborted) return;
    }
    const { tables, unreadableTables } = appStore.getState();
    if (tables.contacts.length === 0 && !allowsNoRecipients) {
      abortRequest();
      const isUnreadable = unreadableTables.includes('contacts');
      setState({
        stage: isUnreadable ? 'unreadable' : 'noContacts',
        kind: request.kind,
      });
      return;
    }
    const result = await resolveLocation(tracker, {
      clock,
      signal,
      onWaitStart: () =>
        setState({
          stage: 'locating',
          kind: request.kind,
          startedAtMs: clock.getNow().getTime(),
        }),
    });
    if (!signal.aborted) composeMessage(result);
  }

  function resetState(): void {
    abortRequest();
    setState({ stage: 'idle' });
  }

  return {
    store,
    start: (kind, options) => {
      const state = store.getState();
      if (pendingRequest) {
        pendingRequest.kind = kind;
        if (state.stage === 'locating') setState({ ...state, kind });
      } else if (!isComposerOpen) {
        pendingRequest = { kind, controller: new AbortController() };
        void runRequest(pendingRequest, options?.allowsNoRecipients ?? false);
      }
    },
    skipLocation: () => composeMessage({ location: null, problem: null }),
    reopenComposer: phone => {
      const state = store.getState();
      if (state.stage !== 'composed' || isComposerOpen || pendingRequest)
        return;
      const openedPhones = state.openedPhones.concat(phone ?? []);
      void openComposer(
        { ...state, outcome: 'opened', openedPhones },
        phone ? [phone] : state.recipients
      );
    },
    cancelWait: () => {
      if (store.getState().stage === 'composed') abortRequest();
      else resetState();
    },
    dismiss: () => {
      isComposerOpen = false;
      resetState();
    },
    clearComposerLock: () => {
      isComposerOpen = false;
    },
  };
}
