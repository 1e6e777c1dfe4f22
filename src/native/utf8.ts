// The file library converts UTF-8 in JavaScript, which takes seconds for a large export on Hermes.
// These use the engine's own functions, and only on the runs of characters outside ASCII.

// Hermes has both, but React Native's types lack them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

export function encodeUtf8AsBase64(text: string): string {
  return btoa(
    text.replace(/[\u0080-\uffff]+/g, run => unescape(encodeURIComponent(run))),
  );
}

/** Throws a `URIError` if the bytes are not valid UTF-8. */
export function decodeBase64AsUtf8(base64: string): string {
  return atob(base64).replace(/[\u0080-\u00ff]+/g, run =>
    decodeURIComponent(escape(run)),
  );
}
