import { parseWholeNumber } from '@/domain/text/typed';

const RANGE = { min: 1, max: 365 };

test.each(['30', ' 30 ', '030', '٣٠', '۳۰', '３０', '30,0', '\u200F30'])(
  'parses %j as 30',
  (input) => {
    expect(parseWholeNumber(input, RANGE)).toBe(30);
  },
);

test.each(['', '0', '366', '-3', '2.5', '1.000', '1e2', 'abc'])('rejects %j', (input) => {
  expect(parseWholeNumber(input, RANGE)).toBeNull();
});
