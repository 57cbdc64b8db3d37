import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { getAppServices } from '@/services/appServices';
import { setPlatform } from '@/test/support/platform';
import { pressControl, renderApp, toggleSwitch } from '@/test/support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openAndroidPicker() {
  await pressControl(/07:00/);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each([
  ['ios', () => DateTimePicker.mock.lastCall[0]],
  ['android', openAndroidPicker],
])('on %s', (os, getPickerProps) => {
  let services, pickerProps;
  beforeEach(async () => {
    setPlatform('ios');
    services = await renderApp();
    await pressControl('Settings', 'tab');
    setPlatform(os);
    await toggleSwitch(/Morning/);
    pickerProps = await getPickerProps();
  });

  test('the picker gets the reminder time in UTC', () => {
    expect(pickerProps).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T07:00Z'),
    });
  });

  test('a picked time is saved', async () => {
    await act(async () => pickerProps.onValueChange({}, new Date('2000-01-01T06:45Z')));
    expect(getAppServices(services).store.get('settings').morningReminder).toBe('06:45');
  });
});
