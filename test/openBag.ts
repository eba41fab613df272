import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '@/dev/scenarios/sampleData';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from './renderApp';

/** Launches the app with `tables`, opens the Bag tab and searches for `query`. */
export async function openBag(tables = {}, query = '') {
  const services = await renderApp({ profile: createProfile(), ...tables });
  await openTab('Bag');
  await typeText('Search my bag', query);
  return services;
}

export async function expandWater(tables = {}) {
  const services = await openBag(tables, 'drinking water');
  await pressButton(/Drinking water/);
  return services;
}

export async function confirmDialog() {
  fireEvent.press(screen.getByTestId('dialog-confirm-button'));
  await advanceTime();
}
