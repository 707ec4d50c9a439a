import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import privacyPolicy from '../../assets/privacyPolicy.json';

async function openPrivacyPolicy(model) {
  await renderApp({ model });
  await pressControl('Settings');
  await pressControl(/^Privacy policy/);
}

test.each([
  ['iphone', 'ios'],
  ['android', 'android'],
])('Settings shows the whole privacy policy on %s', async (model, platform) => {
  await openPrivacyPolicy(model);
  for (const { text, textByPlatform } of privacyPolicy.sections) {
    expect(
      screen.getByText(`${text} ${textByPlatform?.[platform] ?? ''}`),
    ).toBeOnTheScreen();
  }
});

test('the privacy policy names no other platform on an iPhone', async () => {
  await openPrivacyPolicy('iphone');
  expect(screen.queryByText(/Android|Google/)).toBeNull();
});
