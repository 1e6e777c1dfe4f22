import {
  CHUNK_LENGTH,
  decodeBase64AsUtf8,
  encodeUtf8AsBase64,
} from '../../src/native/utf8';

describe.each([0, 1, 2, 3, 4])(
  'an emoji that starts %i characters before the end of a chunk',
  offset => {
    const text = `${'a'.repeat(CHUNK_LENGTH - offset)}🏔Ö 100%`;
    const base64 = Buffer.from(text).toString('base64');

    test('is encoded as UTF-8', () => {
      expect(encodeUtf8AsBase64(text)).toBe(base64);
    });

    test('is decoded from UTF-8', () => {
      expect(decodeBase64AsUtf8(base64)).toBe(text);
    });
  },
);
