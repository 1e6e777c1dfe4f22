import { parseRouteDraft } from '../../../src/domain/routes/routeForm';

test.each([
  ['is trimmed', '  Ridge loop ', 'Ridge loop'],
  ['fits 60 emoji', '🥾'.repeat(60), '🥾'.repeat(60)],
  ['loses control characters', 'Ridge\u0000\u001b loop', 'Ridge loop'],
  ['has a space for a line break', 'Ben\r\nNevis', 'Ben Nevis'],
  ['loses an unpaired surrogate', 'Ridge\ud83e', 'Ridge'],
  ['can look like SQL', "'); DROP TABLE routes;--", "'); DROP TABLE routes;--"],
])('a name %s', (_description, name, expected) => {
  expect(parseRouteDraft({ name, notes: '' }).value?.name).toBe(expected);
});

test.each(['', '   ', '\u0000'])('the name %j is missing', name => {
  expect(parseRouteDraft({ name, notes: '' }).error).toEqual({
    name: 'Enter a name',
  });
});

test('a name of 61 characters is an error', () => {
  expect(parseRouteDraft({ name: '🥾'.repeat(61), notes: '' }).error).toEqual({
    name: 'Use 60 characters or fewer (this has 61)',
  });
});

test('notes of 501 characters are an error', () => {
  expect(
    parseRouteDraft({ name: 'Ridge loop', notes: 'a'.repeat(501) }).error,
  ).toEqual({ notes: 'Use 500 characters or fewer (this has 501)' });
});

test('notes keep their line breaks', () => {
  expect(
    parseRouteDraft({ name: 'Ridge loop', notes: 'Gate\r\nStile\nCairn' }).value
      ?.notes,
  ).toBe('Gate\nStile\nCairn');
});

test('a tab in notes becomes a space', () => {
  expect(
    parseRouteDraft({ name: 'Ridge loop', notes: 'Cairn\t2.5\t450' }).value
      ?.notes,
  ).toBe('Cairn 2.5 450');
});

test('blank notes are null', () => {
  expect(
    parseRouteDraft({ name: 'Ridge loop', notes: ' \n ' }).value?.notes,
  ).toBeNull();
});
