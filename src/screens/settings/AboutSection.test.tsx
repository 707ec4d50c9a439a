import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import privacyPolicy from '../../assets/privacyPolicy.json';

test('Settings shows the whole privacy policy', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Privacy policy/);
  for (const { text } of privacyPolicy.sections) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
