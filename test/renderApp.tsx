import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';

import { App } from '@/app/App';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { seedTables } from '@/dev/scenarios/seedTables';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

export const TODAY = '2027-01-10';

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T10:00:00`) }));
afterEach(() => jest.useRealTimers());

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on `services`, with `tables` stored, at 10:00 on TODAY. */
export async function renderApp(tables = {}, services = createFakeServices()) {
  seedTables(services.storage.backend, tables);
  render(<App services={services} />);
  await advanceTime(500);
  return services;
}

/** Unmounts the app and launches it again on the same services. */
export async function restartApp(services) {
  screen.unmount();
  return renderApp({}, services);
}

export async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = name => pressRole('button', name);
export const openTab = name => pressRole(TAB_ROLE, name);
export const getTab = name => screen.getByRole(TAB_ROLE, { name });

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Reports a viewport to each list, which then renders the rows after its first batch. */
export async function layOutLists() {
  for (const list of screen.UNSAFE_getAllByType(ScrollView)) {
    act(() => {
      list.props.onLayout?.({
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
      });
      list.props.onContentSizeChange?.(390, 2000);
    });
  }
  await advanceTime(100);
}
