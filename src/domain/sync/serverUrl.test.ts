import {parseServerUrl} from './serverUrl';

it.each([
  ['sync.example.com', 'https://sync.example.com'],
  ['  https://sync.example.com/ \n', 'https://sync.example.com'],
  ['HTTPS://Sync.Example.com/Cashfold//', 'https://sync.example.com/Cashfold'],
  ['nas:8443', 'https://nas:8443'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['[fd00::1]:3000', 'https://[fd00::1]:3000'],
])('normalizes %j to %j', (text, expected) => {
  expect(parseServerUrl(text, false)).toEqual({isValid: true, serverUrl: expected});
});

it.each([
  ['  ', 'serverUrlEmpty'],
  ['sync. example.com', 'serverUrlInvalid'],
  ['https://', 'serverUrlInvalid'],
  ['https//sync.example.com', 'serverUrlInvalid'],
  ['ftp://sync.example.com', 'serverUrlInvalid'],
  ['me@example.com', 'serverUrlInvalid'],
  ['sync.example.com:70000', 'serverUrlInvalid'],
  ['sync.example.com/?page=1', 'serverUrlInvalid'],
  ['http://sync.example.com', 'serverUrlInsecure'],
])('rejects %j as %s when HTTPS is required', (text, expected) => {
  expect(parseServerUrl(text, true)).toEqual({isValid: false, error: {code: expected}});
});
