import { screen } from '@testing-library/react-native';
import { openSettings } from '../../../dev/testing/backupScreens';
import { getControl, pressControl } from '../../../dev/testing/renderApp';

test('Restore purchase updates the purchase status', async () => {
  await openSettings({ purchaseStatus: 'ownedElsewhere' });
  await pressControl('Restore purchase');
  expect(screen.getByText('Unlocked forever')).toBeOnTheScreen();
});

test("Widgets help names the user's own layouts", async () => {
  await openSettings();
  await pressControl('Widgets help');
  expect(getControl('Widgets help', 'heading')).toBeOnTheScreen();
  expect(
    screen.getAllByText('Travel', { includeHiddenElements: true }),
  ).toHaveLength(2);
});
