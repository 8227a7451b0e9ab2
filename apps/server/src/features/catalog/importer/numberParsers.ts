import { roundDegrees } from '../roundDegrees';
import { foldText, type Cell } from './cell';
import { CatalogInputError } from './ImportLog';

const MAX_PRICE_PESOS = 100_000_000;
/** Absorbs the binary rounding error of a spreadsheet formula. */
const CENTS_TOLERANCE = 1e-4;

const DECIMAL_PATTERN = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const NEGATIVE_PATTERN = /^(?:[−–-] ?(.+)|\((.+)\)|(.+)-)$/;
const CURRENCY_PATTERN = /^(?:ars ?\$?|(?:ar)?\$) ?| ?(?:ars|pesos|\$|[.,]-)$/g;

export const MINUTES_PATTERN = / ?(?:min|mins|minutos|minutes)\.?$/;
export const HOURS_PATTERN = / ?(?:h|hs|hr|hrs|horas?|hours?)\.?$/;
export const PLAYERS_PATTERN = / ?(?:jugador|jugadores|personas?|players?)$/;

function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** No quantity has three decimals, so a separator before three digits always groups thousands. */
function parseQuantity(cell: Cell, unitPattern?: RegExp): number {
  if (typeof cell === 'number') return cell;
  const text = unitPattern ? foldText(cell).replace(unitPattern, '') : foldText(cell);
  const groupSeparator = GROUPED_PATTERN.exec(text)?.[1];
  return parseDecimal(groupSeparator ? text.replaceAll(groupSeparator, '') : text);
}

export function createIntegerParser(
  minimum: number,
  maximum: number,
  unitPattern?: RegExp,
): (cell: Cell) => number {
  return (cell) => {
    const value = parseQuantity(cell, unitPattern);
    if (!Number.isInteger(value) || value < minimum || value > maximum) {
      throw new CatalogInputError(`must be an integer from ${minimum} to ${maximum}`);
    }
    return value;
  };
}

export function parsePriceCents(cell: Cell): number {
  const pesos = parseQuantity(cell, CURRENCY_PATTERN);
  if (Number.isNaN(pesos)) {
    throw new CatalogInputError('must be an amount in pesos, such as 12500 or $ 12.500,50');
  }
  const cents = Math.round(pesos * 100);
  if (cents <= 0 || pesos > MAX_PRICE_PESOS) {
    throw new CatalogInputError(`must be above 0 and at most ${MAX_PRICE_PESOS} pesos`);
  }
  if (Math.abs(pesos * 100 - cents) > CENTS_TOLERANCE) {
    throw new CatalogInputError('must have at most 2 decimals');
  }
  return cents;
}

export function createCoordinateParser(maxDegrees: number): (cell: Cell) => number {
  return (cell) => {
    const degrees = parseDecimal(
      foldText(cell).replace(NEGATIVE_PATTERN, '-$1$2$3').replace(/ ?°$/, ''),
    );
    if (Number.isNaN(degrees) || Math.abs(degrees) > maxDegrees) {
      throw new CatalogInputError(
        `must be decimal degrees from -${maxDegrees} to ${maxDegrees}, such as -34.6037`,
      );
    }
    return roundDegrees(degrees);
  };
}
