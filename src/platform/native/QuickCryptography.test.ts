import {QuickCryptography} from './QuickCryptography';

const cryptography = new QuickCryptography();
const decodeHex = text => cryptography.convertTextToBytes(text, 'hex');
const encodeHex = bytes => cryptography.convertBytesToText(bytes, 'hex');
const encodeUtf8 = text => cryptography.convertTextToBytes(text, 'utf8');

describe('key derivation', () => {
  it('derives the scrypt key of RFC 7914', async () => {
    const key = await cryptography.deriveScryptKey({
      password: encodeUtf8('password'),
      salt: encodeUtf8('NaCl'),
      cost: 1024,
      blockSize: 8,
      parallelization: 16,
      keyLength: 16,
    });

    expect(encodeHex(key)).toBe('fdbabe1c9d3472007856e7190d01e9fe');
  });

  const backupParameters = {
    password: encodeUtf8('password'),
    salt: new Uint8Array(16),
    cost: 65536,
    blockSize: 8,
    parallelization: 2,
    keyLength: 32,
  };

  it('allows scrypt more than the default 32 MiB of memory', async () => {
    await expect(cryptography.deriveScryptKey(backupParameters)).resolves.toHaveLength(32);
  });

  it('rejects a scrypt cost that is not a power of two', async () => {
    await expect(cryptography.deriveScryptKey({...backupParameters, cost: 1000})).rejects.toThrow(
      'Invalid scrypt',
    );
  });

  it('derives the empty-salt HKDF key of RFC 5869', async () => {
    const inputKey = new Uint8Array(22).fill(0x0b);

    const key = await cryptography.deriveHkdfKey({inputKey, info: '', keyLength: 16});

    expect(encodeHex(key)).toBe('8da4e775a563c18f715f802a063c5a31');
  });
});

describe('AES-GCM', () => {
  // Test case 14 of the GCM specification.
  const parameters = {
    key: new Uint8Array(32),
    iv: new Uint8Array(12),
    associatedData: new Uint8Array(0),
  };
  const ciphertextHex = 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

  it('appends the tag to the encrypted bytes', () => {
    const ciphertext = cryptography.encryptAesGcm(new Uint8Array(16), parameters);

    expect(encodeHex(ciphertext)).toBe(ciphertextHex);
  });

  it('decrypts a view with a byte offset', () => {
    const ciphertext = decodeHex(`ffff${ciphertextHex}ff`).subarray(2, -1);

    expect(cryptography.decryptAesGcm(ciphertext, parameters)).toEqual(new Uint8Array(16));
  });

  it.each([0, 9_000_001])('round-trips %i bytes', byteCount => {
    const plaintext = cryptography.generateRandomBytes(byteCount);
    const ciphertext = cryptography.encryptAesGcm(plaintext, parameters);

    const decryptedBytes = cryptography.decryptAesGcm(ciphertext, parameters);

    expect(Buffer.compare(decryptedBytes, plaintext)).toBe(0);
  });

  it('throws when the associated data differs', () => {
    const changedParameters = {...parameters, associatedData: encodeUtf8('other')};

    expect(() => cryptography.decryptAesGcm(decodeHex(ciphertextHex), changedParameters)).toThrow(
      'unable to authenticate data',
    );
  });

  it('throws when the ciphertext is shorter than a tag', () => {
    expect(() => cryptography.decryptAesGcm(new Uint8Array(4), parameters)).toThrow(
      'ciphertext length 4 is below the tag length 16',
    );
  });
});

it('computes the SHA-256 digest of FIPS 180', () => {
  expect(encodeHex(cryptography.computeSha256(encodeUtf8('abc')))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

describe.each([
  ['utf8', '₹'],
  ['base64', '4oK5'],
  ['hex', 'e282b9'],
])('%s conversion', (encoding, text) => {
  it('converts text to bytes', () => {
    expect(cryptography.convertTextToBytes(text, encoding)).toEqual(Uint8Array.of(226, 130, 185));
  });

  it('converts only the bytes of a view to text', () => {
    const bytes = Uint8Array.of(1, 226, 130, 185, 1).subarray(1, 4);

    expect(cryptography.convertBytesToText(bytes, encoding)).toBe(text);
  });
});
