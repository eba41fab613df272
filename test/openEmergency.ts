import { act } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeServices } from '@/dev/fakes/createFakeServices';
import { applyScenario } from '@/dev/scenarios/applyScenario';

import { advanceTime, pressButton, renderApp } from './renderApp';

/** Launches the app in `scenario`, after `configureServices`, and opens Emergency. */
export async function openEmergency(
  scenario = 'contacts',
  configureServices?: (services: FakeServices) => unknown
) {
  const services = createFakeServices();
  applyScenario(scenario, services);
  configureServices?.(services);
  await renderApp({}, services);
  await pressButton(/Emergency$/);
  return services;
}

export async function setVisibility(services, visibility) {
  act(() => services.appLifecycle.setVisibility(visibility));
  await advanceTime();
}

export const pressHelp = () => pressButton(/^Help$/);
export const pressSafe = () => pressButton(/^I'm safe/);
export const getBodies = ({ smsComposer }) =>
  smsComposer.calls.map(call => call.body);
