import { normalizeDeviceCode, parsePairingLink, parseServerUrl } from './pairingInput';

it('accepts a device code in lower case with spaces and dashes', () => {
  expect(normalizeDeviceCode(' 7k2m-9qx4 ')).toBe('7K2M9QX4');
});

it.each([
  ['gates.example.org', 'https://gates.example.org'],
  [' HTTPS://Gates.Example.org/api/ ', 'https://gates.example.org/api'],
  ['gates.example.org:8443', 'https://gates.example.org:8443'],
  ['http://localhost:8000', 'http://localhost:8000'],
  ['', null],
  ['two words', null],
  ['ftp://gates.example.org', null],
  ['https://gates.example.org@other.example.org', null],
  ['https://gates.example.org/?query', null],
])('parses the server address "%s" as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

it('reads the server and the code of a pairing link', () => {
  const link = 'gateline://pair?server=https%3A%2F%2Fgates.example.org&code=7K2M9QX4';

  expect(parsePairingLink(link)).toEqual({
    serverUrl: 'https://gates.example.org',
    code: '7K2M9QX4',
  });
});

it.each([
  'https://example.org/pair?server=gates.example.org&code=7K2M9QX4',
  'gateline://pair?code=7K2M9QX4',
  'gateline://pair?server=gates.example.org&code=7K2M',
])('returns null for %s', (text) => {
  expect(parsePairingLink(text)).toBeNull();
});
