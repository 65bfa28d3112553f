import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { openDevice } from '@bike/logbook/testing/device';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../src/ui/DateField';
import { press, renderScreen } from './support/render';

// Both platforms report the whole moment, with the part that was not picked as it was given.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const READING_MS = Date.UTC(2019, 7, 6, 9, 30);

test.each([
  ['date', Date.UTC(2019, 7, 6)],
  ['time', 9.5 * 3_600_000],
])('the %s picker gives only its own part, whatever the zone', async (mode, expected) => {
  const device = await openDevice(null);
  const onChange = jest.fn();
  await renderScreen(device.logbook, () => <DateField label="When" {...{ mode, onChange }} valueMs={0} />);
  if (Platform.OS === 'android') await press(/^When/);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText('When').props;
  expect(picker).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(0) });
  await act(() => picker.onValueChange({ nativeEvent: { timestamp: READING_MS } }, new Date(READING_MS)));
  expect(onChange.mock.calls).toEqual([[expected]]);
  await device.dispose();
});
