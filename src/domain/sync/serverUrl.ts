// React Native's URL class neither validates nor normalizes its input.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])(?::(\d+))?((?:\/[\w.~%-]+)*)\/*$/i;
const MAX_PORT = 65_535;

type ServerUrlErrorCode = 'serverUrlEmpty' | 'serverUrlInvalid' | 'serverUrlInsecure';

type ServerUrlResult =
  {isValid: true; serverUrl: string} | {isValid: false; error: {code: ServerUrlErrorCode}};

/** Normalizes a typed address. The scheme defaults to HTTPS, and trailing slashes are dropped. */
export function parseServerUrl(text: string, isHttpsRequired: boolean): ServerUrlResult {
  if (text.trim() === '') {
    return {isValid: false, error: {code: 'serverUrlEmpty'}};
  }
  const [, scheme = 'https', host, port, path = ''] = SERVER_URL_PATTERN.exec(text.trim()) ?? [];
  if (host === undefined || Number(port) > MAX_PORT) {
    return {isValid: false, error: {code: 'serverUrlInvalid'}};
  }
  if (isHttpsRequired && scheme.toLowerCase() !== 'https') {
    return {isValid: false, error: {code: 'serverUrlInsecure'}};
  }
  const origin = `${scheme}://${host}${port === undefined ? '' : `:${port}`}`.toLowerCase();
  return {isValid: true, serverUrl: origin + path};
}
