export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}
