import { emailSchema } from '@escape-room/contract';
import { Temporal } from 'temporal-polyfill';
import { normalizeCatalogKey } from '../normalizeCatalogKey';
import { foldText, getCellText, normalizeKeyword, type Cell } from './cell';
import { CatalogInputError } from './ImportLog';

const MAX_LINE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_PHOTO_COUNT = 20;
const INVALID_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Cs}\uFFFD]/u;
/** A Spanish letter in UTF-8, code page 850 or Mac Roman that was decoded as Windows-1252. */
const MOJIBAKE_PATTERN = /Ã[¡-¿‘“‰š]|Â[¡¿°º]|\p{L}[‡Ž‚¢£¤]\p{Ll}|(?<!\p{L})[B-HJ-Z]—\p{Ll}/u;
const KEY_PATTERN = /^[\p{L}\p{N}_-](?:[\p{L}\p{N}_. -]*[\p{L}\p{N}_-])?$/u;

function parseText(cell: Cell, maxLength: number): string {
  if (cell instanceof Date) {
    throw new CatalogInputError('is a date or a time; format the cell as text');
  }
  const text = getCellText(cell).normalize('NFC');
  if (INVALID_CHARACTER_PATTERN.test(text)) {
    throw new CatalogInputError('has a control character or a damaged character; type it again');
  }
  if (MOJIBAKE_PATTERN.test(text)) {
    throw new CatalogInputError(
      'has a letter in the wrong encoding; correct it, and save the file as .xlsx or UTF-8 CSV',
    );
  }
  if ([...text].length > maxLength) {
    throw new CatalogInputError(`must have at most ${maxLength} characters`);
  }
  return text;
}

export function parseLine(cell: Cell): string {
  return parseText(cell, MAX_LINE_LENGTH).replace(/\s+/g, ' ');
}

export function parseDescription(cell: Cell): string {
  return parseText(cell, MAX_DESCRIPTION_LENGTH)
    .split(/\r\n?|\n/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .join('\n');
}

export function parseKey(cell: Cell): string {
  const key = normalizeCatalogKey(parseLine(cell));
  if (!KEY_PATTERN.test(key)) {
    throw new CatalogInputError(
      'must consist of letters, digits, "-", "_", and inner spaces or periods',
    );
  }
  return key;
}

export function parseEmail(cell: Cell): string {
  const { data: email } = emailSchema.safeParse(getCellText(cell));
  if (!email) throw new CatalogInputError('must be one email address');
  return email;
}

/** Refuses offsets and abbreviations, which PostgreSQL and Intl interpret differently. */
export function parseTimeZone(cell: Cell): string {
  const name = foldText(cell)
    .replace(/ ?\/ ?/g, '/')
    .replaceAll(' ', '_');
  try {
    const { timeZoneId } = new Temporal.ZonedDateTime(0n, name);
    if (timeZoneId.includes('/') || timeZoneId === 'UTC') return timeZoneId;
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  throw new CatalogInputError('must be an IANA time zone, such as America/Argentina/Cordoba');
}

export function parsePhotoPaths(cell: Cell): string[] {
  const photoPaths = getCellText(cell)
    .split(/[|\n]/)
    .map((photoPath) => photoPath.trim().replaceAll('\\', '/'))
    .filter(Boolean);
  if (photoPaths.length > MAX_PHOTO_COUNT) {
    throw new CatalogInputError(`must have at most ${MAX_PHOTO_COUNT} paths`);
  }
  return [...new Set(photoPaths)];
}

/** The parser accepts each key of aliasesByChoice and its aliases, and returns the key. */
export function createChoiceParser<Choice extends string>(
  aliasesByChoice: Record<Choice, string[]>,
): (cell: Cell) => Choice {
  const choices = Object.keys(aliasesByChoice) as Choice[];
  const choicesByKeyword = new Map(
    choices.flatMap((choice) =>
      [choice, ...aliasesByChoice[choice]].map(
        (alias) => [normalizeKeyword(alias), choice] as const,
      ),
    ),
  );
  return (cell) => {
    const choice = choicesByKeyword.get(normalizeKeyword(cell));
    if (!choice) throw new CatalogInputError(`must be one of: ${choices.join(', ')}`);
    return choice;
  };
}
