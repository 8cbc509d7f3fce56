import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { shareDownload } from '../api/shareDownload';
import {
  afterTest,
  faults,
  launchServices,
  network,
  newOrganisation,
  phone,
} from '../testing';
import DateTimePicker from './DateTimePicker';
import { pickDocument } from './documents';
import { currentLocation, requestLocationPermission } from './location';
import { trackShift } from './shiftTracking';

test.each([
  ['date', '2027-02-28', '2027-03-01T00:30:00Z', '2027-03-01'],
  ['time', '22:00', '2000-01-01T02:30:00Z', '02:30'],
])(
  "a picked %s is not moved by the phone's zone",
  (mode, value, picked, expected) => {
    const onChange = jest.fn();
    render(
      <DateTimePicker
        mode={mode}
        value={value}
        onChange={onChange}
        label="Start"
        locale="en"
        Frame={({ onApply, children }) => (
          <>
            {children}
            <Text onPress={onApply}>Apply</Text>
          </>
        )}
      >
        <Text>{value}</Text>
      </DateTimePicker>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    expect(phone.dateDialog.timeZoneName).toBe('UTC');
    expect(phone.dateDialog.value.toISOString()).toContain(value);
    act(() => phone.dateDialog.onValueChange({}, new Date(picked)));
    if (Platform.OS === 'ios') {
      expect(onChange).not.toHaveBeenCalled();
      fireEvent.press(screen.getByText('Apply'));
    }
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);

test('location is null when it is denied or has no fix', async () => {
  expect(await currentLocation()).toMatchObject(phone.location);
  phone.location = null;
  expect(await currentLocation()).toBeNull();
  expect(await requestLocationPermission()).toBe('granted');
  phone.moveTo({ lat: 24, lng: 46 });
  phone.permissions.location = false;
  expect(await currentLocation()).toBeNull();
  expect(await requestLocationPermission()).toBe('denied');
});

const trackedLatitudes = async () => {
  const latitudes = [];
  afterTest(await trackShift(({ lat }) => latitudes.push(lat)));
  return latitudes;
};

test("asking where a task was done does not end a shift's tracking", async () => {
  phone.location = { lat: 21, lng: 46 };
  const latitudes = await trackedLatitudes();
  expect(await currentLocation()).toMatchObject({ lat: 21 });
  phone.moveTo({ lat: 22, lng: 46 });
  expect(await currentLocation()).toMatchObject({ lat: 22 });
  expect(latitudes).toEqual([21, 22]);
});

test('an approximate location serves for tasks and shifts', async () => {
  phone.permissions.preciseLocation = false;
  expect(await currentLocation()).toMatchObject(phone.location);
  expect(await trackedLatitudes()).toEqual([phone.location.lat]);
});

test('tracking begins when location is switched on during a shift', async () => {
  jest.useFakeTimers();
  afterTest(() => jest.useRealTimers());
  phone.location = null;
  const latitudes = await trackedLatitudes();
  phone.moveTo({ lat: 22, lng: 46 });
  jest.advanceTimersByTime(60_000);
  expect(latitudes).toEqual([22]);
});

test('a picked document comes with its type and bytes', async () => {
  expect(await pickDocument()).toBeNull();
  phone.document = { name: 'Bins 2027.CSV', content: 'code\n00123' };
  const { body, ...facts } = await pickDocument();
  expect(facts).toEqual({
    name: 'Bins 2027.CSV',
    size: 10,
    contentType: 'text/csv',
  });
  expect(await body.text()).toBe('code\n00123');
});

test('a download reaches the share sheet, and a portal or a refusal does not', async () => {
  const { worker } = await newOrganisation();
  const { dispatch } = await launchServices({ as: worker });
  const download = url =>
    dispatch(
      shareDownload({
        url,
        fileName: '2027/14.json',
        mimeType: 'application/json',
      }),
    );

  network.intercept(/copy=1/, faults.portal);
  await expect(download('/me?copy=1')).rejects.toMatchObject({
    code: 'network',
  });
  await expect(download('/users')).rejects.toMatchObject({
    status: 403,
    message: 'Your role does not allow this',
  });
  await download('/me');
  expect(phone.shared).toMatchObject([
    {
      url: 'file:///cache/downloads/2027-14.json',
      content: expect.stringContaining(worker.email),
    },
  ]);
});
