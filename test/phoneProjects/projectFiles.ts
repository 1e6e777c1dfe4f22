import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** `path` is absolute, or relative to the repository root. */
export function readBytes(path: string): Buffer {
  return readFileSync(resolve(ROOT_DIRECTORY, path));
}

export function readText(path: string): string {
  return readBytes(path).toString('utf8');
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

interface PngHeader {
  widthPx: number;
  heightPx: number;
  hasAlpha: boolean;
}

export function readPngHeader(path: string): PngHeader {
  const bytes = readBytes(path);
  const colorType = bytes[25];
  return {
    widthPx: bytes.readUInt32BE(16),
    heightPx: bytes.readUInt32BE(20),
    hasAlpha: colorType === 4 || colorType === 6 || bytes.includes('tRNS'),
  };
}

export const APP_VERSION: string = JSON.parse(readText('package.json')).version;
