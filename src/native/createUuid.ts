function createHexDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join('');
}

/** A version 4 UUID for row ids. Hermes has no `crypto`, and `Math.random` is unfit for secrets. */
export function createUuid(): string {
  const variantDigit = '89ab'[Math.floor(Math.random() * 4)];
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `${variantDigit}${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
}
