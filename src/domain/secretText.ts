// The rules of a passphrase and a sync key. Both key derivations normalize their input to NFKC.

const MIN_SECRET_LENGTH = 8;

export function isSecretTooShort(text: string): boolean {
  return Array.from(text.normalize('NFKC')).length < MIN_SECRET_LENGTH;
}

export function areSecretsEqual(first: string, second: string): boolean {
  return first.normalize('NFKC') === second.normalize('NFKC');
}
