import { safeParse } from 'valibot';
import type { DataSet } from '../entities';
import { toLocalDate } from '../format/dates';
import type { LogError } from '../LogError';
import type { Result } from '../Result';
import { parseSettings, type Settings } from '../settings';
import { findIntegrityError } from './dataSetIntegrity';
import { describeIssue } from './describeIssue';
import { dataSetSchema } from './exportSchema';

const FORMAT_NAME = 'ridgebook-export';
const FORMAT_VERSION = 1;
const FOREIGN_FILE_MESSAGE =
  "This isn't a Ridgebook export. Exports have names like ridgebook-2026-10-18.json.";

export interface ExportContent {
  dataSet: DataSet;
  settings: Settings;
}

type JsonObject = Record<string, unknown>;

/** A later export of the same day is numbered: "ridgebook-2026-10-18-2.json". */
export function getExportFileName(
  exportedAt: Date,
  extension: string,
  existingNames: readonly string[],
): string {
  const baseName = `ridgebook-${toLocalDate(exportedAt)}`;
  let fileName = `${baseName}.${extension}`;
  for (let number = 2; existingNames.includes(fileName); number++) {
    fileName = `${baseName}-${number}.${extension}`;
  }
  return fileName;
}

export function serializeExport(
  { dataSet, settings }: ExportContent,
  exportedAt: Date,
): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    settings,
    ...dataSet,
  });
}

function parseJson(
  text: string,
  logError: LogError,
): Result<JsonObject | null> {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    return { error: 'The file is empty.' };
  }
  try {
    return { value: JSON.parse(json) };
  } catch (error) {
    logError('parseExport', error);
    return {
      error: json.startsWith('{')
        ? 'The file is cut short or damaged. Export it again, or use another copy.'
        : FOREIGN_FILE_MESSAGE,
    };
  }
}

/** Validates the whole file. A setting that is missing or unreadable comes from `defaultSettings`. */
export function parseExport(
  text: string,
  defaultSettings: Settings,
  logError: LogError,
): Result<ExportContent> {
  const { value: file, error } = parseJson(text, logError);
  if (error !== undefined) {
    return { error };
  }
  if (file?.format !== FORMAT_NAME) {
    return { error: FOREIGN_FILE_MESSAGE };
  }
  if (typeof file.version === 'number' && file.version > FORMAT_VERSION) {
    return {
      error:
        'This export comes from a newer version of Ridgebook. Update the app, then try again.',
    };
  }
  if (file.version !== FORMAT_VERSION) {
    return { error: "The file's version number is missing or damaged." };
  }

  const rows = safeParse(dataSetSchema, file, { abortEarly: true });
  if (!rows.success) {
    return { error: describeIssue(rows.issues[0], file) };
  }
  const integrityError = findIntegrityError(rows.output);
  if (integrityError !== undefined) {
    return { error: integrityError };
  }
  return {
    value: {
      dataSet: rows.output,
      settings: parseSettings(file.settings, defaultSettings),
    },
  };
}
