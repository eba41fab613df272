import { screen } from '@testing-library/react-native';

import { openEmergency, setVisibility } from '@/test/openEmergency';
import { pressButton, pressRole, restartApp } from '@/test/renderApp';

describe('after-shaking steps', () => {
  const openSteps = () => pressButton(/^After the shaking/);

  async function checkFirstStep() {
    const services = await openEmergency();
    await openSteps();
    await pressRole('checkbox', /Protect yourself first/);
    return services;
  }

  it('keeps the tsunami instruction outside the scrolling list', async () => {
    await checkFirstStep();

    const ancestorTypes: unknown[] = [];
    for (
      let node = screen.getByText(/high ground now/).parent;
      node;
      node = node.parent
    )
      ancestorTypes.push(node.type);

    expect(screen.getAllByRole('checkbox')).toHaveLength(10);
    expect(ancestorTypes).not.toContain('RCTScrollView');
  });

  it('keeps a tick across an app switch and navigation', async () => {
    const services = await checkFirstStep();

    await setVisibility(services, 'background');
    await setVisibility(services, 'foreground');
    await pressButton('Back');
    await openSteps();

    expect(screen.getByText('1 of 10 done')).toBeOnTheScreen();
  });

  it('resets on relaunch', async () => {
    await restartApp(await checkFirstStep());

    await pressButton('Emergency');
    await openSteps();

    expect(screen.getByText('0 of 10 done')).toBeOnTheScreen();
  });

  it('resets by a button, with Undo', async () => {
    await checkFirstStep();

    await pressButton('Clear the ticks');
    expect(screen.getByText('0 of 10 done')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('1 of 10 done')).toBeOnTheScreen();
  });
});
