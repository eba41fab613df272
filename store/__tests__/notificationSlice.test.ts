import { createProfile } from '@/dev/scenarios/sampleData';
import { createServicesAt, launchStore } from '@/test/createTestStore';

async function launchAndSync(services, tables = { profile: createProfile() }) {
  const store = await launchStore(services, tables);
  await store.getState().syncNotifications();
  return store.getState();
}

it('replaces every reminder when the reminder time changes', async () => {
  const services = createServicesAt();
  const actions = await launchAndSync(services);

  await actions.saveProfile(createProfile({ reminderTime: '07:30' }));
  await actions.syncNotifications();

  const times = services.notifier.scheduledNotifications.map(({ date }) =>
    date.toTimeString().slice(0, 5)
  );
  expect(new Set(times)).toEqual(new Set(['07:30']));
});

it('does not reschedule an unchanged notification', async () => {
  const services = createServicesAt();
  const actions = await launchAndSync(services);
  const schedule = jest.spyOn(services.notifier, 'schedule');

  await actions.syncNotifications();

  expect(schedule).not.toHaveBeenCalled();
});

it('logs a failed schedule call', async () => {
  const services = createServicesAt();
  services.notifier.isScheduleFailing = true;

  await launchAndSync(services);

  expect(services.logger.messages).toContain(
    'Notifier schedule("daily:2027-01-10") failed'
  );
});

it('retries a failed schedule call at the next launch', async () => {
  const services = createServicesAt();
  services.notifier.isScheduleFailing = true;
  await launchAndSync(services);
  services.notifier.isScheduleFailing = false;

  await launchAndSync(services, {});

  expect(services.notifier.scheduledNotifications).toHaveLength(28);
});

it('keeps the pending notifications while the profile is unreadable', async () => {
  const services = createServicesAt();
  await launchAndSync(services);
  services.storage.unreadableKeys.add('sonaneko:profile');

  await launchAndSync(services, {});

  expect(services.notifier.scheduledNotifications).toHaveLength(28);
});

it('uses the language chosen in Settings', async () => {
  const services = createServicesAt();

  await launchAndSync(services, {
    profile: createProfile(),
    settings: { language: 'ja' },
  });

  expect(services.notifier.scheduledNotifications[0].body).toContain(
    'ペットフード'
  );
});

it.each(['voices', 'contacts'])(
  'schedules notifications while %s is unreadable',
  async name => {
    const services = createServicesAt();
    services.storage.unreadableKeys.add(`sonaneko:${name}`);

    await launchAndSync(services);

    expect(services.notifier.scheduledNotifications).toHaveLength(28);
  }
);
