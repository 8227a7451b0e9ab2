import { SECOND_MS } from '@escape-room/contract';
import { getTimeOfDay, type Cell } from './cell';

const MAX_PRINTED_VALUE_LENGTH = 120;
const PROGRESS_INTERVAL_MS = SECOND_MS;

/** Rejects a file, cell or photo. The caller reports the message with the location. */
export class CatalogInputError extends Error {}

export interface SourceLocation {
  fileName: string;
  rowNumber?: number;
  columnName?: string;
  value?: Cell;
}

/** Quotes and truncates value, and escapes the characters that a terminal would interpret. */
export function formatValue(value: unknown): string {
  const json = JSON.stringify(value ?? '');
  const text =
    json.length > MAX_PRINTED_VALUE_LENGTH ? `${json.slice(0, MAX_PRINTED_VALUE_LENGTH)}…` : json;
  return text.replace(/\p{Cc}/gu, (character) => `\\x${character.charCodeAt(0).toString(16)}`);
}

function formatLocation({ fileName, rowNumber, columnName, value }: SourceLocation): string {
  return [
    fileName,
    rowNumber && `row ${rowNumber}`,
    columnName && `column ${columnName}`,
    value !== undefined && `value ${formatValue(getTimeOfDay(value) ?? value)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Writes each message at once, so that memory does not grow with the error count. */
export class ImportLog {
  errorCount = 0;
  private lastProgressTimeMs = performance.now();

  constructor(readonly writeLine: (line: string) => void) {}

  reportError(location: SourceLocation, message: string): void {
    this.errorCount++;
    this.writeLine(`Error: ${formatLocation(location)}: ${message}`);
  }

  /** Reports a CatalogInputError, and rethrows any other. */
  reportInputError(location: SourceLocation, error: unknown): void {
    if (!(error instanceof CatalogInputError)) throw error;
    this.reportError(location, error.message);
  }

  reportWarning(location: SourceLocation, message: string): void {
    this.writeLine(`Warning: ${formatLocation(location)}: ${message}`);
  }

  /** Writes at most one line per PROGRESS_INTERVAL_MS, so a short import writes none. */
  reportProgress(stepName: string, completedCount: number, totalCount: number): void {
    if (performance.now() - this.lastProgressTimeMs < PROGRESS_INTERVAL_MS) return;
    this.lastProgressTimeMs = performance.now();
    this.writeLine(`${stepName}: ${completedCount}/${totalCount}`);
  }
}
