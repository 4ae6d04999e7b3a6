import { validateTicket } from './validateTicket';

const gate = {
  id: 'north',
  eventId: 'evt_aaaaaaaaaaaa',
  name: 'North',
  ticketTypeIds: ['general'],
};
const USED_AT = '2030-07-17T18:52:00.000000Z';

function validate(overrides) {
  const ticket = { status: 'valid', ticketTypeId: 'general', firstScanAt: null, ...overrides };
  return validateTicket('CODE', ticket, gate);
}

it('returns VALID for an unused ticket of an admitted type', () => {
  expect(validate({})).toBe('VALID');
});

it('returns ALREADY_USED for a ticket with a first scan', () => {
  expect(validate({ firstScanAt: USED_AT })).toBe('ALREADY_USED');
});

it('returns WRONG_TYPE before ALREADY_USED', () => {
  expect(validate({ ticketTypeId: 'vip', firstScanAt: USED_AT })).toBe('WRONG_TYPE');
});

it('returns VOID before WRONG_TYPE', () => {
  expect(validate({ status: 'void', ticketTypeId: 'vip' })).toBe('VOID');
});

it.each([
  ['evt_bbbbbbbbbbbb:ABC', 'WRONG_EVENT'],
  ['evt_aaaaaaaaaaaa:ABC', 'NOT_FOUND'],
  ['evt_short:ABC', 'NOT_FOUND'],
  ['https://example.org/evt_bbbbbbbbbbbb', 'NOT_FOUND'],
])('classifies the unknown code %s as %s', (code, expectedResult) => {
  expect(validateTicket(code, null, gate)).toBe(expectedResult);
});
