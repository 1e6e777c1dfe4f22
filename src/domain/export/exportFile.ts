import type { ZodIssue } from 'zod/v3';
import { findIntegrityError, ROW_NAMES } from './dataSetIntegrity';
import { toLocalDate } from '../format/dates';
import type { DataSet } from '../entities';
import { dataSetSchema } from './exportSchema';
import type { Result } from '../Result';
import { parseSettings, type Settings } from '../settings';

const FORMAT_NAME = 'ridgebook-export';
const FORMAT_VERSION = 1;
const MAX_QUOTED_LENGTH = 30;
const FOREIGN_FILE_MESSAGE =
  "This isn't a Ridgebook export. Exports have names like ridgebook-2026-10-18.json.";

export interface ExportContent {
  dataSet: DataSet;
  settings: Settings;
}

type JsonObject = Record<string, unknown>;

export function getExportFileName(exportedAt: Date): string {
  return `ridgebook-${toLocalDate(exportedAt)}.json`;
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

function parseJson(text: string): Result<JsonObject | null> {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    return { error: 'The file is empty.' };
  }
  try {
    return { value: JSON.parse(json) };
  } catch {
    return {
      error: json.startsWith('{')
        ? 'The file is cut short or damaged. Export it again, or use another copy.'
        : FOREIGN_FILE_MESSAGE,
    };
  }
}

/** "Walk 3: date must be a real date, written as YYYY-MM-DD, but is "2026-02-30"." */
function describeIssue({ path, message }: ZodIssue, file: JsonObject): string {
  const [table, index, field] = path as [keyof DataSet, number?, string?];
  if (index === undefined) {
    return `The file's “${table}” section ${message}.`;
  }
  const rowName = `${ROW_NAMES[table]} ${index + 1}`;
  if (field === undefined) {
    return `${rowName} ${message}.`;
  }
  const value: string | undefined = JSON.stringify(
    (file[table] as JsonObject[])[index][field],
  );
  const isQuoted = value !== undefined && value.length <= MAX_QUOTED_LENGTH;
  return `${rowName}: ${field} ${message}${isQuoted ? `, but is ${value}` : ''}.`;
}

/** Validates the whole file. A setting that is missing or unreadable comes from `defaultSettings`. */
export function parseExport(
  text: string,
  defaultSettings: Settings,
): Result<ExportContent> {
  const { value: file, error } = parseJson(text);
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

  const rows = dataSetSchema.safeParse(file);
  if (!rows.success) {
    return { error: describeIssue(rows.error.issues[0], file) };
  }
  const integrityError = findIntegrityError(rows.data);
  if (integrityError !== undefined) {
    return { error: integrityError };
  }
  return {
    value: {
      dataSet: rows.data,
      settings: parseSettings(file.settings, defaultSettings),
    },
  };
}
