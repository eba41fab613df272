import { screen } from '@testing-library/react-native';

import { openEmergency } from '@/test/openEmergency';
import { getTab, pressButton } from '@/test/renderApp';

describe('calls', () => {
  it('shows the number when the device cannot dial', async () => {
    await openEmergency('dialer-error');

    await pressButton(/^Call 110/);

    expect(screen.getByText("If the call didn't start")).toBeOnTheScreen();
  });

  it('shows both key sequences and the practice days beside the 171 button', async () => {
    const { dialer } = await openEmergency();
    await pressButton(/^Disaster message dial/);

    await pressButton('Call 171');

    expect(dialer.calls).toEqual(['tel:171']);
    for (const text of [/1 to record/, /2 to play/, /1st and 15th/])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('dials a # helpline encoded, and shows how to dial it by hand', async () => {
    const { dialer } = await openEmergency();
    await pressButton(/^Helplines/);

    await pressButton(/^Call #8891/);

    expect(dialer.calls).toEqual(['tel:%238891']);
    expect(screen.getByText('#8891')).toBeOnTheScreen();
    expect(screen.getAllByText(/keypad/)).not.toHaveLength(0);
  });

  it('warns about the call history and exits to Home in one tap', async () => {
    await openEmergency();
    await pressButton(/^Helplines/);
    expect(screen.getByText(/call history/)).toBeOnTheScreen();

    await pressButton('Quick exit to Home');

    expect(getTab('Home')).toBeSelected();
    expect(
      screen.queryByText('Helplines', { includeHiddenElements: true })
    ).toBeNull();
  });
});
