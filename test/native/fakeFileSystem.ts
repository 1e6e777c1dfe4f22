/** The part of @dr.pogodin/react-native-fs that the app uses, over a temporary directory. */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SANDBOX_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'ridgebook-'));
export const CachesDirectoryPath = `${SANDBOX_DIRECTORY}/cache`;
export const DocumentDirectoryPath = `${SANDBOX_DIRECTORY}/files`;
export const LibraryDirectoryPath = `${SANDBOX_DIRECTORY}/Library`;

export function deleteSandbox(): void {
  fs.rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true });
}

/** Like the library, strips the scheme and does not percent-decode. */
function stripScheme(path: string): string {
  return path.replace(/^file:\/\//, '');
}

export async function exists(path: string): Promise<boolean> {
  return fs.existsSync(stripScheme(path));
}

export async function mkdir(path: string): Promise<void> {
  fs.mkdirSync(stripScheme(path), { recursive: true });
}

/** Overwrites `destination`, as on Android. */
export const moveFile = jest.fn(async (source: string, destination: string) =>
  fs.renameSync(stripScheme(source), stripScheme(destination)),
);

export async function readdir(path: string): Promise<string[]> {
  return fs.readdirSync(stripScheme(path));
}

export async function readDir(
  path: string,
): Promise<{ name: string; mtime: Date }[]> {
  return (await readdir(path)).map(name => ({
    name,
    mtime: new Date(fs.statSync(join(stripScheme(path), name)).mtimeMs),
  }));
}

export async function readFile(
  path: string,
  encoding: 'base64',
): Promise<string> {
  return fs.readFileSync(stripScheme(path), encoding);
}

export async function stat(path: string): Promise<{ size: number }> {
  return fs.statSync(stripScheme(path));
}

/** Recursive, and rejects when `path` does not exist. */
export async function unlink(path: string): Promise<void> {
  fs.rmSync(stripScheme(path), { recursive: true });
}

export async function writeFile(
  path: string,
  text: string,
  encoding: 'base64',
): Promise<void> {
  fs.writeFileSync(stripScheme(path), text, encoding);
}
