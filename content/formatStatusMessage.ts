import {
  createMapUrl,
  formatAccuracy,
  formatCoordinates,
} from '@/domain/location';
import type { LocationFix, MessageLocation } from '@/domain/location';
import type { Language } from '@/domain/tables';

import { formatDate } from './formatDate';
import { I18N_INSTANCES } from './i18n';

export type StatusKind = 'safe' | 'help';

interface StatusMessage {
  kind: StatusKind;
  senderName: string | undefined;
  location: MessageLocation | null;
  now: Date;
}

function formatPosition(fix: LocationFix): string {
  const accuracy = formatAccuracy(fix);
  return formatCoordinates(fix) + (accuracy ? ` (${accuracy})` : '');
}

function formatLocationLines(
  location: MessageLocation | null,
  language: Language
): string[] {
  const { t } = I18N_INSTANCES[language];
  if (!location) return [t('smsBody.unavailable')];
  const { fix, isRecent } = location;
  const position = formatPosition(fix);
  if (isRecent) return [t('smsBody.location', { position }), createMapUrl(fix)];
  const time = formatDate(new Date(fix.timestampMs), 'time', language);
  return [
    t('smsBody.unavailable'),
    t('smsBody.lastKnown', { time, position }),
    createMapUrl(fix),
  ];
}

/** Returns the SMS body. The map link has a line to itself, so that it stays tappable. */
export function formatStatusMessage(
  { kind, senderName, location, now }: StatusMessage,
  language: Language
): string {
  const status = I18N_INSTANCES[language].t(`smsBody.${kind}`);
  return [
    senderName ? `${senderName}: ${status}` : status,
    ...formatLocationLines(location, language),
    formatDate(now, 'monthDayTime', language),
  ].join('\n');
}
