import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const getFieldValue = (label) => screen.getByLabelText(label).props.value;
const findPlaceButton = (name) => screen.findByRole('button', { name: `${name}. Change location` });

function typeInField(label, text) {
  for (let length = 1; length <= text.length; length++) fillField(label, text.slice(0, length));
}

beforeEach(async () => {
  await renderApp();
  await pressControl(/Change location/);
  await pressControl('Enter coordinates');
  await screen.findByLabelText('Latitude');
});

test.each(['51, 5', '51 30', '۳۵/۶۸'])('latitude %j leaves the longitude as it is', (latitude) => {
  fillField('Longitude', '-0.12');
  fillField('Latitude', latitude);
  fireEvent(screen.getByLabelText('Latitude'), 'blur');
  expect(getFieldValue('Longitude')).toBe('-0.12');
});

test('an ambiguous latitude gets a message', async () => {
  fillField('Longitude', '-0.12');
  fillField('Latitude', '51, 5');
  await pressControl('Save');
  expect(screen.getByText(/more than one way/)).toBeVisible();
});

test('a typed pair is saved without a blur event', async () => {
  typeInField('Latitude', '21.4225, 39.8262');
  await pressControl('Save');
  expect(await findPlaceButton('Makkah')).toBeVisible();
});

describe('with New York’s longitude typed without its sign', () => {
  beforeEach(async () => {
    fillField('Latitude', '40.7128, 74.006');
    fillField('Time zone', 'America/New_York');
    await pressControl('Save');
  });

  test('Save asks about the sign', () => {
    expect(screen.getByText(/sign of the longitude.*New York/)).toBeVisible();
  });

  test('accepting the correction changes the longitude', async () => {
    await pressControl('Correct it');
    expect(getFieldValue('Longitude')).toBe('-74.006');
  });

  test('the position can still be saved as typed', async () => {
    await pressControl('Save as typed');
    expect(screen.queryByLabelText('Latitude')).toBeNull();
  });
});
