// The file library converts UTF-8 in JavaScript, which takes seconds for a large export on Hermes.
// These use the engine's own functions.

// Hermes has both, but React Native's types lack them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Percent-encoding a 60 MB text in one piece would exhaust the heap. */
export const CHUNK_LENGTH = 2 ** 16;
const TRAILING_SURROGATE = /^[\udc00-\udfff]?/;
const CONTINUATION_BYTES = /^[\u0080-\u00bf]*/;

/** Each chunk is extended by what `continuation` matches, so that no character is split. */
function convertChunks(
  text: string,
  continuation: RegExp,
  convert: (chunk: string) => string,
): string {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    end += continuation.exec(text.slice(end, end + 3))![0].length;
    chunks.push(convert(text.slice(start, end)));
    start = end;
  }
  return chunks.join('');
}

export function encodeUtf8AsBase64(text: string): string {
  return btoa(
    convertChunks(text, TRAILING_SURROGATE, chunk =>
      unescape(encodeURI(chunk)),
    ),
  );
}

/** Throws a `URIError` if the bytes are not valid UTF-8. */
export function decodeBase64AsUtf8(base64: string): string {
  return convertChunks(atob(base64), CONTINUATION_BYTES, chunk =>
    decodeURIComponent(escape(chunk)),
  );
}
