import { foldSearchText, truncateText } from './text';

it('truncates at a code point boundary', () => {
  expect(truncateText('A🎫🎫', 2)).toBe('A🎫');
});

it.each([
  ['Nguyễn Đức', 'nguyen duc'],
  ['WEIẞ', 'weiss'],
  ['İpek Işık', 'ipek isik'],
  ['O’Brien', "o'brien"],
  ['ΝΊΚΟΣ', 'νικοσ'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldSearchText(text)).toBe(expectedText);
});
