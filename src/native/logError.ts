/** Errors of other libraries can quote a row value, or name a file that the user chose. */
const PRIVATE_TEXT = /["'“`].*["'”`]|(?:\w+:\/)?\/\S.*/gs;

const STACK_FRAME = /^\s+at .*$/gm;

/** Writes to the device's log only: logcat on Android, and the unified log on iOS. */
export function logError(operation: string, error: unknown): void {
  // Native modules reject with plain objects as well as errors.
  const {
    name = 'Error',
    code,
    message = '',
    stack = '',
  } = Object(error) as Partial<Error> & { code?: unknown };
  const summary = [name, code, message.replace(PRIVATE_TEXT, '<redacted>')]
    .filter(Boolean)
    .join(': ');
  const frames = stack.replace(message, '').match(STACK_FRAME) ?? [];
  console.error(
    [`[Ridgebook] ${operation} failed: ${summary}`, ...frames].join('\n'),
  );
}
