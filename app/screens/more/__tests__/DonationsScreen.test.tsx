import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_DONATION_REPORTS } from '@/dev/scenarios/sampleDonationReports';
import { openMore } from '@/test/openMore';
import { advanceTime, pressButton } from '@/test/renderApp';

it('shows no amount without a report', async () => {
  const { services } = await openMore();
  services.donationReportSource.getReports = () => [];

  await pressButton(/^Donation report/);

  expect(screen.getByText('No donation has been made yet')).toBeOnTheScreen();
  expect(screen.queryByText(/¥/)).toBeNull();
});

it('totals the reports and opens the latest receipt first', async () => {
  const { services } = await openMore();
  services.donationReportSource.getReports = () => SAMPLE_DONATION_REPORTS;

  await pressButton(/^Donation report/);
  expect(screen.getByText('¥65,700')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: /receipt/ })[0]);
  await advanceTime();

  expect(
    screen.getByLabelText('Receipt for ¥7,800, October 2026')
  ).toBeOnTheScreen();
});
