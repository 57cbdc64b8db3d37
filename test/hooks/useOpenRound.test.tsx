import { renderHook } from '@testing-library/react-native';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useNow } from '@/hooks/useNow';
import { useOpenRound } from '@/hooks/useOpenRound';
import { LONDON } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

jest.mock('@/hooks/useNow');

const timetable = buildTimetable(LONDON);
const { dhuhr } = timetable.day('2027-01-07');

function PlaceWrapper({ children }) {
  return <PlaceContext value={{ place: LONDON, timetable }}>{children}</PlaceContext>;
}

function renderOpenRound(request, now) {
  useNow.mockReturnValue(Date.parse(now));
  return renderHook(useOpenRound, { initialProps: request, wrapper: PlaceWrapper });
}

test('a new request replaces the open round before the idle timeout', () => {
  const { result, rerender } = renderOpenRound({ category: 'afterPrayer' }, '2027-01-07T12:05Z');
  useNow.mockReturnValue(dhuhr.at);
  rerender({ category: 'afterPrayer', athan: dhuhr });
  expect(result.current.round.id).toBe('dhuhr.2027-01-07');
});

test.each([
  ['20:29', 'dhuhr.2027-01-07'],
  ['20:30', 'isha.2027-01-07'],
])('a reader opened at 20:00 from Dhuhr’s alert and idle until %s shows %s', (time, expected) => {
  const request = { category: 'afterPrayer', athan: dhuhr };
  const { result, rerender } = renderOpenRound(request, '2027-01-07T20:00Z');
  useNow.mockReturnValue(Date.parse(`2027-01-07T${time}Z`));
  rerender(request);
  expect(result.current.round.id).toBe(expected);
});
