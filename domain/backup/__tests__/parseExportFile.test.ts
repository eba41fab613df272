import exportFixture from '@/test/fixtures/export-v1.json';

import { addLocalDays } from '../../dates';
import { parseExportFile } from '../parseExportFile';

const FIXTURE_JSON = JSON.stringify(exportFixture);
const INDENTED_JSON = JSON.stringify(exportFixture, null, '\t');

function parseContent(content) {
  return parseExportFile(Uint8Array.from(Buffer.from(content)), ['pet-food']);
}

/** Parses the fixture with the value at each dotted path of `changes` replaced. */
function parseChanged(changes) {
  const content = JSON.parse(FIXTURE_JSON);
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.split('.');
    const lastKey = keys.pop();
    keys.reduce((node, key) => node[key], content)[lastKey] = value;
  }
  return parseContent(JSON.stringify(content));
}

function createRows(rowCount, row, keyName = 'id') {
  return Array.from({ length: rowCount }, (_, index) => ({
    ...row,
    [keyName]: typeof row[keyName] === 'string' ? `id-${index}` : index,
  }));
}

it.each([
  ['a byte order mark', `\ufeff${FIXTURE_JSON}`],
  ['indentation and CRLF', `${INDENTED_JSON.replaceAll('\n', '\r\n')}\r\n`],
  ['escaped characters', FIXTURE_JSON.replace('あ', '\\u3042')],
])('accepts %s', (_, content) => {
  expect(parseContent(content)).toEqual({ file: exportFixture });
});

describe.each([undefined, null])('optional value %s', value => {
  it.each([
    'customItems',
    'dailySuggestion',
    'settings',
    'settings.themeMode',
    'profile.householdCounts',
    'itemStates.1.checkedAt',
    'itemStates.1.expiry',
    'itemStates.0.note',
    'itemStates.2.skipped',
    'streak.lastCompletedDate',
    'reviewCycle.completedAllAt',
    'reviewCycle.nextReviewAt',
    'periods.0.endDate',
    'voices.0.durationMs',
    'voices.0.createdAt',
  ])('is accepted at %s', path => {
    const { file } = parseChanged({ [path]: value });

    const parsedValue = path.split('.').reduce((node, key) => node[key], file);
    expect(parsedValue ?? null).toBeNull();
  });
});

it('strips unknown fields at every depth', () => {
  const result = parseChanged({
    unknown: 1,
    'profile.householdCounts.unknown': 1,
    'itemStates.0.constructor': 'x',
    'voices.0.filePath': '../../other.db',
  });

  expect(result).toEqual({ file: exportFixture });
});

it('accepts five clips of the maximum length', () => {
  const audioBase64 = 'QUJD'.repeat(1_000_000);
  const voices = [1, 2, 3, 4, 5].map(slot => ({
    slot,
    label: 'Mama',
    audioBase64,
  }));

  expect(parseChanged({ voices }).file.voices).toHaveLength(5);
});

it.each([
  ['an empty object', '{}'],
  ['an array', '[]'],
  ['null', 'null'],
  ["another app's JSON", '{"version":3,"notes":[]}'],
  ['plain text', 'Shopping list'],
  ['a JPEG header', [0xff, 0xd8, 0xff, 0xe0]],
])('reports %s as foreignFile', (_, content) => {
  expect(parseContent(content)).toEqual({ error: 'foreignFile' });
});

it('reports a later version as newerVersion, whatever its schema', () => {
  expect(parseChanged({ version: 2, profile: 'new format' })).toEqual({
    error: 'newerVersion',
  });
});

it.each([
  ['an empty file', ''],
  ['a truncated file', FIXTURE_JSON.slice(0, -20)],
  ['text before the JSON', `Sent from my phone\n${FIXTURE_JSON}`],
  ['UTF-16', Buffer.from(`\ufeff${FIXTURE_JSON}`, 'utf16le')],
  [
    'a Latin-1 name',
    Buffer.from(
      FIXTURE_JSON.replace('Ken', 'Zoé').replace(/[^ -é]/g, 'x'),
      'latin1'
    ),
  ],
])('reports %s as damaged', (_, content) => {
  expect(parseContent(content)).toEqual({ error: 'damaged' });
});

const [contact] = exportFixture.contacts;
const [period] = exportFixture.periods;
const [customItem] = exportFixture.customItems;
const [itemState] = exportFixture.itemStates;

it.each([
  ['a string version', { version: '1' }],
  ['version 0', { version: 0 }],
  ['a null profile', { profile: null }],
  ['a missing table', { contacts: undefined }],
  ['a missing object table', { reviewCycle: undefined }],
  ['a null row', { 'contacts.0': null }],
  ['a numeric string', { 'streak.current': '4' }],
  ['a boolean string', { 'itemStates.0.checked': 'true' }],
  ['31 February', { 'itemStates.1.expiry': '2027-02-31' }],
  ['year 9999', { 'periods.1.startDate': '9999-12-31' }],
  ['an end before the start', { 'periods.0.endDate': '2026-11-27' }],
  ['a long instant', { exportedAt: `2027-01-10T01:00:00.${'0'.repeat(30)}Z` }],
  ['a long note', { 'itemStates.0.note': 'x'.repeat(201) }],
  ['an id that cannot be incremented', { 'contacts.0.id': 2 ** 53 }],
  ['a duplicate contact id', { 'contacts.1.id': 1 }],
  ['a duplicate period id', { 'periods.1.id': 1 }],
  ['a duplicate phone number', { 'contacts.1.phone': contact.phone }],
  [
    'a phone number in its +81 and domestic forms',
    { 'contacts.0.phone': '09012345678', 'contacts.1.phone': '+819012345678' },
  ],
  ['a duplicate period start', { 'periods.1.startDate': period.startDate }],
  ['a blank display name', { 'profile.displayName': ' \u3000' }],
  ['a blank contact name', { 'contacts.0.name': ' ' }],
  ['a blank custom item name', { 'customItems.0.name': ' ' }],
  ['a blank voice label', { 'voices.0.label': ' ' }],
  [
    'conflicting household answers',
    { 'profile.household': ['alone', 'partner'] },
  ],
  ['a duplicate itemId', { 'itemStates.1.itemId': 'sanitary-pads' }],
  ['a duplicate custom item id', { 'customItems.1': customItem }],
  ['a bundled id on a custom item', { 'customItems.0.id': 'pet-food' }],
  ['a duplicate slot', { 'voices.1.slot': 1 }],
  ['slot 6', { 'voices.1.slot': 6 }],
  ['empty audio', { 'voices.0.audioBase64': '' }],
  ['truncated base64', { 'voices.0.audioBase64': 'QUJDR' }],
  ['a non-base64 character', { 'voices.0.audioBase64': 'QU*D' }],
  ['misplaced padding', { 'voices.0.audioBase64': 'QU=D' }],
  ['oversized audio', { 'voices.0.audioBase64': 'QUJD'.repeat(1_000_001) }],
  [
    '11 contacts',
    {
      contacts: createRows(11, contact).map(row => ({
        ...row,
        phone: `090000000${row.id}`,
      })),
    },
  ],
  ['101 custom items', { customItems: createRows(101, customItem) }],
  ['501 item states', { itemStates: createRows(501, itemState, 'itemId') }],
  [
    '2,001 periods',
    {
      periods: createRows(2001, period).map(({ id }) => ({
        id,
        startDate: addLocalDays('2000-01-01', id),
      })),
    },
  ],
  ['501 article ids', { 'settings.readArticleIds': Array(501).fill('id') }],
])('reports %s as damaged', (_, changes) => {
  expect(parseChanged(changes)).toEqual({ error: 'damaged' });
});
