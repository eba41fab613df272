import { fireEvent, screen } from '@testing-library/react-native';

import { OLD_TABLES } from '@/test/backup/backupHelpers';
import { readStoredTable } from '@/test/createTestStore';
import exportFixture from '@/test/fixtures/export-v1.json';
import { openMore } from '@/test/openMore';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '@/test/renderApp';

const FIXTURE_JSON = JSON.stringify(exportFixture);
const RESTORE_LABEL = 'Restore from an exported file';

async function pickFile(services, content, buttonName = /^Import/) {
  services.filePicker.setFileContent(content);
  await pressButton(buttonName);
}

it('check 10: export, reinstall and import restore checks, streak, contacts, periods and voices', async () => {
  const { services: oldServices } = await openMore();
  await pressButton(/^Export/);
  screen.unmount();
  const services = await renderApp();

  await pickFile(
    services,
    oldServices.fileSharer.calls[0].content,
    RESTORE_LABEL
  );
  await pressButton('Restore');
  await restartApp(services);

  expect(screen.getByTestId('streak-count')).toHaveTextContent('3');
  expect(screen.getByTestId('bag-progress')).toHaveTextContent(/^16 \//);
  for (const name of ['itemStates', 'contacts', 'periods'])
    expect(readStoredTable(services, name)).toEqual(OLD_TABLES[name]);
  const [clip] = readStoredTable(services, 'voices');
  expect(clip.label).toBe('Papa');
  expect(await services.voiceFileStore.readBase64(clip.filePath)).toBe('b2xk');
});

it.each([
  ['This file is damaged', FIXTURE_JSON.slice(0, 900)],
  ["This isn't a Sonaneko file", '{}'],
  [
    'This file is from a newer version',
    JSON.stringify({ ...exportFixture, version: 2 }),
  ],
  ['This file is too large', new Uint8Array(21 * 2 ** 20)],
])(
  'check 11: a bad file shows "%s" and changes nothing',
  async (title, content) => {
    const { services, values } = await openMore();
    const oldValues = new Map(values);

    await pickFile(services, content);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(values).toEqual(oldValues);
  }
);

describe('import', () => {
  it('summarises the file, and changes nothing on Cancel', async () => {
    const { services, values } = await openMore();
    const oldValues = new Map(values);

    await pickFile(services, FIXTURE_JSON);
    expect(screen.getByText("あおい🐈's data")).toBeOnTheScreen();
    expect(screen.getByText('9 days')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(values).toEqual(oldValues);
  });

  it('replaces the 20:00 reminders with those at 07:30', async () => {
    const { services } = await openMore();
    const getReminderHours = () =>
      new Set(
        services.notifier.scheduledNotifications
          .filter(({ id }) => id.startsWith('daily'))
          .map(({ date }) => date.getHours())
      );
    expect(getReminderHours()).toEqual(new Set([20]));

    await pickFile(services, FIXTURE_JSON);
    await pressButton('Replace');
    await advanceTime(500);

    expect(getReminderHours()).toEqual(new Set([7]));
  });

  it('asks for the notification permission after a restore from onboarding', async () => {
    const services = await renderApp();

    await pickFile(services, FIXTURE_JSON, RESTORE_LABEL);
    await pressButton('Restore');

    expect(await services.notifier.getPermission()).toBe('granted');
  });

  it("confirms in the file's language", async () => {
    const { services } = await openMore();
    const file = { ...exportFixture, settings: { language: 'ja' } };

    await pickFile(services, JSON.stringify(file));
    await pressButton('Replace');

    expect(screen.getByText('復元しました。')).toBeOnTheScreen();
  });

  it('shows a failed write, and succeeds on a retry', async () => {
    const { services } = await openMore();
    await pickFile(services, FIXTURE_JSON);
    services.voiceFileStore.remainingWriteCount = 0;

    await pressButton('Replace');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing has changed/);
    services.voiceFileStore.remainingWriteCount = Infinity;
    await pressButton('Replace');

    expect(readStoredTable(services, 'profile')).toEqual(exportFixture.profile);
  });
});

describe('export', () => {
  it('shows progress and opens one share sheet after a double tap', async () => {
    const { services } = await openMore();
    const button = screen.getByRole('button', { name: /^Export/ });

    fireEvent.press(button);
    fireEvent.press(button);
    expect(screen.getByText(/into one file/)).toBeOnTheScreen();
    await advanceTime();

    expect(services.fileSharer.calls).toHaveLength(1);
  });

  it('names an omitted voice', async () => {
    await openMore({});

    await pressButton(/^Export/);

    expect(screen.getByRole('alert')).toHaveTextContent(/be read: Papa/);
  });

  it('shows a share failure', async () => {
    const { services } = await openMore();
    services.fileSharer.isFailing = true;

    await pressButton(/^Export/);

    expect(screen.getByRole('alert')).toHaveTextContent(/made or shared/);
  });
});

describe('profile deletion', () => {
  it('removes every key, voice file, cached export and notification', async () => {
    const { services, values } = await openMore();
    values.set('sonaneko:periods:corrupt', '[');
    await pressButton(/^Export/);

    await pressButton(/^Delete my profile/);
    await pressButton('Delete all');
    await advanceTime(500);

    expect([...values.keys()]).toEqual([]);
    expect(services.fileSharer.cachedFileNames).toEqual([]);
    expect(services.notifier.scheduledNotifications).toEqual([]);
    expect(screen.getByRole('checkbox', { name: 'Just me' })).toBeOnTheScreen();
  });

  it('shows a failure and keeps the data', async () => {
    const { services, values } = await openMore();
    const oldValues = new Map(values);
    services.storage.remainingWriteCount = 0;

    await pressButton(/^Delete my profile/);
    await pressButton('Delete all');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be deleted/);
    expect(values).toEqual(oldValues);
  });
});
