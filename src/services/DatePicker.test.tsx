import { DatePicker } from './DatePicker';

function getPickerProps(onChange = jest.fn()) {
  return DatePicker({ isoDate: '2027-03-01', onChange, appearance: 'dark' })
    .props;
}

test('the native picker shows the stored date in UTC, whatever the device’s zone', () => {
  expect(getPickerProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-01T12:00:00Z'),
  });
});

test.each(['2027-12-24T00:00:00Z', '2027-12-24T23:59:00Z'])(
  'the picked time %s is reported as its UTC date',
  isoTimestamp => {
    const onChange = jest.fn();
    getPickerProps(onChange).onValueChange({}, new Date(isoTimestamp));
    expect(onChange).toHaveBeenCalledWith('2027-12-24');
  },
);
