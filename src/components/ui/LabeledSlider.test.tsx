import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { ServicesProvider } from '../screen/ServicesProvider';
import { LabeledSlider } from './LabeledSlider';

const services = createFakeServices(createFakeDevice());

function AngleSlider({ isRefused, onComplete }) {
  const [angle, setAngle] = useState(90);
  return (
    <LabeledSlider
      label="Angle"
      unit="°"
      range={{ min: 0, max: 360 }}
      value={angle}
      onComplete={value => {
        onComplete(value);
        setAngle(isRefused ? angle : value);
      }}
    />
  );
}

function renderSlider({ isRefused = false } = {}) {
  const onComplete = jest.fn();
  render(
    <ServicesProvider services={services}>
      <AngleSlider isRefused={isRefused} onComplete={onComplete} />
    </ServicesProvider>,
  );
  return onComplete;
}

const getSlider = () => screen.getByLabelText('Angle');

function sendEvents(...events) {
  events.forEach(([name, value]) => fireEvent(getSlider(), name, value));
}

test('a drag shows its value before it is complete', () => {
  const onComplete = renderSlider();
  sendEvents(['slidingStart', 90], ['valueChange', 120]);
  expect(
    screen.getByText('120°', { includeHiddenElements: true }),
  ).toBeTruthy();
  expect(onComplete).not.toHaveBeenCalled();
});

test('a pan continues after iOS cancels the touch that started it', () => {
  const onComplete = renderSlider();
  sendEvents(
    ['slidingStart', 90],
    ['slidingStart', 90],
    ['slidingComplete', 90],
    ['valueChange', 100],
    ['valueChange', 110],
    ['slidingComplete', 110],
  );
  expect(onComplete.mock.calls).toEqual([[90], [110]]);
});

test('the thumb shows the saved value after a change by a screen reader', () => {
  renderSlider();
  sendEvents(['valueChange', 126]);
  expect(getSlider()).toHaveProp('value', 126);
});

test('an accepted change keeps the native slider, and so its focus', () => {
  renderSlider();
  const slider = getSlider();
  sendEvents(['valueChange', 126]);
  expect(getSlider() === slider).toBe(true);
});

test('a refused change mounts a new native slider at the saved value', () => {
  renderSlider({ isRefused: true });
  const slider = getSlider();
  sendEvents(['slidingStart', 90], ['valueChange', 9], ['slidingComplete', 9]);
  expect(getSlider() === slider).toBe(false);
  expect(getSlider()).toHaveProp('value', 90);
});
