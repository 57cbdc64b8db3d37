import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@/test/support/renderApp';

function resumeWithLocale(device, changes) {
  device.locale.mockReturnValue({ ...device.locale(), ...changes });
  return act(async () => device.setForeground(true));
}

test('Home names its zone when the app resumes in another device zone', async () => {
  const { device } = await renderApp();
  await resumeWithLocale(device, { zone: 'Asia/Riyadh' });
  expect(screen.getByText(/Times are in London time/)).toBeOnTheScreen();
});

test('the calendar follows a new first weekday when the app resumes', async () => {
  const { device } = await renderApp();
  await pressControl('Calendar', 'tab');
  await resumeWithLocale(device, { firstWeekday: 6 });
  const [firstLabel] = screen.getAllByText(/^(Mo|Sa)$/, { includeHiddenElements: true });
  expect(firstLabel).toHaveTextContent('Sa');
});
