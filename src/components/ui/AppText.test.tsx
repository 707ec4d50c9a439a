import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { ServicesProvider } from '../screen/ServicesProvider';
import { AppText } from './AppText';

test.each([
  { model: 'android', fontScale: 2, expectedLineHeight: undefined },
  { model: 'android', fontScale: 1.3, expectedLineHeight: 22 },
  { model: 'iphone', fontScale: 2, expectedLineHeight: 22 },
])(
  'text limited to 1.3 has lineHeight $expectedLineHeight on $model at fontScale $fontScale',
  ({ model, fontScale, expectedLineHeight }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    render(
      <ServicesProvider
        services={createFakeServices(createFakeDevice({ model }))}
      >
        <AppText maxFontSizeMultiplier={1.3}>Home</AppText>
      </ServicesProvider>,
    );
    const { style } = screen.getByText('Home').props;
    expect(StyleSheet.flatten(style).lineHeight).toBe(expectedLineHeight);
  },
);
