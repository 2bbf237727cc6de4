import {createSyncCode, formatSyncCode, parseSyncCode} from './syncCode';

it('maps each byte to a Crockford base32 character', () => {
  expect(createSyncCode(Uint8Array.of(0, 10, 18, 31, 32, 255))).toBe('0AJZ0Z');
});

it('formats a code in groups of four', () => {
  expect(formatSyncCode('7KQ4M2XD9HTB3WRA')).toBe('7KQ4-M2XD-9HTB-3WRA');
});

it.each([
  ['7kq4-m2xd-9htb-3wra', '7KQ4M2XD9HTB3WRA'],
  [' 7KQ4 M2XD\u00a09HTB–3WRA\n', '7KQ4M2XD9HTB3WRA'],
  ['oOiI-lL00-1111-0000', '0011110011110000'],
  ['7KQ4-M2XD-9HTB', null],
  ['7KQ4-M2XD-9HTB-3WRAA', null],
  ['7KQ4-M2XD-9HTB-3WRU', null],
])('parses %j as %j', (text, expected) => {
  expect(parseSyncCode(text)).toBe(expected);
});
