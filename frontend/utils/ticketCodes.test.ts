import { getCodeSuffix, normalizeCode } from './ticketCodes';

it.each([
  ['evt_aaaaaaaaaaaa:7K2M9QX4', '2M9QX4'],
  ['004512', '512'],
  ['ABC', 'C'],
  ['A', ''],
])('shows at most half of the code %s', (code, expectedSuffix) => {
  expect(getCodeSuffix(code)).toBe(expectedSuffix);
});

it('replaces an unpaired surrogate and keeps a pair', () => {
  expect(normalizeCode('A\uD83C🎫')).toBe('A\uFFFD🎫');
});
