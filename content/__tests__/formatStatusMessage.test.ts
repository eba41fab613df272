import { formatStatusMessage } from '../formatStatusMessage';

const now = new Date('2027-01-10T10:00');
const fix = {
  latitude: 35.681236,
  longitude: 139.7,
  accuracy: 11.2,
  timestampMs: new Date('2027-01-10T09:45').getTime(),
};
const MAP_URL = 'https://maps.google.com/?q=35.68124%2C139.70000';

function formatLines(fields, language = 'en') {
  return formatStatusMessage(
    {
      kind: 'help',
      senderName: 'Aoi',
      location: { fix, isRecent: true },
      now,
      ...fields,
    },
    language
  ).split('\n');
}

it('holds the name, status, coordinates, map link and time', () => {
  expect(formatLines({})).toEqual([
    'Aoi: I need help.',
    'Location: 35.68124,139.70000 (±12 m)',
    MAP_URL,
    '10 Jan 10:00',
  ]);
});

it('is written in Japanese with the same coordinates', () => {
  expect(formatLines({ kind: 'safe' }, 'ja')).toEqual([
    'Aoi: 無事です。',
    '現在地: 35.68124,139.70000 (±12 m)',
    MAP_URL,
    '1月10日 10:00',
  ]);
});

it('marks an old fix as last known, after "location unavailable"', () => {
  expect(
    formatLines({ location: { fix, isRecent: false } }).slice(1, 4)
  ).toEqual([
    '(location unavailable)',
    'Last known at 09:45: 35.68124,139.70000 (±12 m)',
    MAP_URL,
  ]);
});

it('omits an unknown accuracy', () => {
  const location = { fix: { ...fix, accuracy: null }, isRecent: true };

  expect(formatLines({ location })[1]).toBe('Location: 35.68124,139.70000');
});

it('omits a missing name', () => {
  expect(formatLines({ senderName: undefined })[0]).toBe('I need help.');
});

it('keeps markup in a name as text', () => {
  expect(formatLines({ senderName: '<{{time}}> & $t(a)' })[0]).toBe(
    '<{{time}}> & $t(a): I need help.'
  );
});
