import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../../../lib/gateways/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

function renderPicker(props) {
  render(<NativeDateTimePicker {...props} />);
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

test('opens a date and its limits at local midnight', () => {
  const pickerProps = renderPicker({ mode: 'date', value: '2027-03-28', minimumDate: '2027-01-11' });

  expect(pickerProps).toMatchObject({ value: new Date(2027, 2, 28), minimumDate: new Date(2027, 0, 11) });
});

test('opens a time on a day without a clock change', () => {
  expect(renderPicker({ mode: 'time', value: '01:30' }).value).toEqual(new Date(2001, 0, 15, 1, 30));
});

test.each([
  ['date', '2027-01-11', '2027-10-31'],
  ['time', '09:00', '23:45'],
])('reports a picked %s as wall-clock text', (mode, value, expectedValue) => {
  const onChange = jest.fn();

  renderPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 9, 31, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
