import { screen } from '@testing-library/react-native';

import { createContacts } from '@/dev/scenarios/emergencyScenarios';
import { createProfile } from '@/dev/scenarios/sampleData';
import {
  getBodies,
  openEmergency,
  pressHelp,
  pressSafe,
  setVisibility,
} from '@/test/openEmergency';
import { advanceTime, pressButton, renderApp } from '@/test/renderApp';

describe('composer', () => {
  it('opens once for a double tap', async () => {
    const services = await openEmergency();

    await pressHelp();
    await pressHelp();

    expect(getBodies(services)).toHaveLength(1);
  });

  it('uses the status that was tapped last during the countdown', async () => {
    const services = await openEmergency('location-pending');

    await pressSafe();
    await advanceTime(5000);
    await pressHelp();
    await advanceTime(5000);

    expect(getBodies(services)).toEqual([
      expect.stringContaining('I need help'),
    ]);
  });

  it('opens again on foreground after one that never closed', async () => {
    const services = await openEmergency();
    services.smsComposer.openDurationMs = 3_600_000;
    await pressHelp();

    await setVisibility(services, 'foreground');
    await pressHelp();

    expect(getBodies(services)).toHaveLength(2);
  });

  it('offers one button per contact and never says "sent"', async () => {
    const services = await openEmergency();
    await pressHelp();
    await advanceTime(1000);

    await pressButton(/^Text Haruto/);

    expect(services.smsComposer.calls[1]).toEqual({
      recipients: ['09000000002'],
      body: getBodies(services)[0],
    });
    expect(screen.queryByText(/\bsent\b/i)).toBeNull();
  });

  it('shows and shares the text without SMS capability', async () => {
    const { textSharer } = await openEmergency('sms-unavailable');
    await pressHelp();

    await pressButton('Share another way');

    expect(screen.getByText("This device can't send texts")).toBeOnTheScreen();
    expect(screen.getByText(/^Aoi: I need help/)).toBeOnTheScreen();
    expect(textSharer.calls).toEqual([
      expect.stringMatching(/^Aoi: I need help/),
    ]);
  });

  it('can be retried after a failure', async () => {
    const { smsComposer } = await openEmergency('sms-error');
    await pressHelp();
    smsComposer.isFailing = false;

    await pressButton('Try again');

    expect(smsComposer.calls[0]?.recipients).toHaveLength(3);
  });

  it("writes in the app's language", async () => {
    const services = await renderApp({
      profile: createProfile(),
      contacts: createContacts(1),
      settings: { language: 'ja' },
    });
    await pressButton('緊急のとき');

    await pressButton(/^助けて/);

    expect(getBodies(services)[0]).toMatch(/^Aoi: 助けてください。/);
  });
});
