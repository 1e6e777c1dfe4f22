import { logError } from '../../src/native/logError';

function getLogEntry(error: unknown): string {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  logError('saveRoute', error);
  const [[entry]] = consoleError.mock.calls;
  consoleError.mockRestore();
  return entry;
}

test('an entry has the operation, the message and the stack', () => {
  expect(getLogEntry(new RangeError('disk is full'))).toMatch(
    /^\[Ridgebook\] saveRoute failed: RangeError: disk is full\n\s+at /,
  );
});

test("a native module's plain object is logged with its code", () => {
  expect(getLogEntry({ code: 'EIO', message: 'read failed' })).toBe(
    '[Ridgebook] saveRoute failed: Error: EIO: read failed',
  );
});

test.each([
  `Unexpected token 'x', "Raven Crag" is not valid JSON`,
  'No data was copied from content://documents/Raven Crag.json',
  'ENOENT: /storage/Raven Crag.json',
  'Invalid value "first line\n    at Raven Crag"',
])('the private part of %j is not logged', message => {
  expect(getLogEntry(new Error(message))).not.toMatch(/Raven|Crag/);
});
