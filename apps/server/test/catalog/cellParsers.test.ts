import { describe, expect, it } from 'vitest';
import { CatalogInputError } from '../../src/features/catalog/importer/ImportLog';
import {
  createCoordinateParser,
  createIntegerParser,
  MINUTES_PATTERN,
  parsePriceCents,
} from '../../src/features/catalog/importer/numberParsers';
import { parseDay } from '../../src/features/catalog/importer/parseDay';
import { parseStartTimes } from '../../src/features/catalog/importer/parseStartTimes';
import { parseLine, parseTimeZone } from '../../src/features/catalog/importer/textParsers';

// Each entry of `accepted` is an expected value followed by its spellings.
describe.each([
  {
    name: 'price',
    parseCell: parsePriceCents,
    accepted: [
      [
        1_250_000,
        12500,
        '12500',
        '12.500',
        '12,500',
        '$ 12.500',
        '$12.500.-',
        'ARS 12500',
        '12500 pesos',
      ],
      [1_250_050, 12500.5, '12.500,50', '12,500.50', '12500,5', '12\u00A0500,5', '1.25005E+04'],
      [1_375_000, 12500 * 1.1],
      [125_000_000, '1.250.000'],
    ],
    refused: [
      'a consultar',
      '0',
      '-5',
      'US$ 20',
      '12.50.0',
      '12500,505',
      '1e400',
      '9000-12000',
      '12 mil',
      true,
    ],
  },
  {
    name: 'minutes',
    parseCell: createIntegerParser(1, 2000, MINUTES_PATTERN),
    accepted: [
      [60, 60, '60', '60.0', '60,00', '60 min', '６０'],
      [1440, '1.440'],
    ],
    refused: ['1 hora', '60,5', '0', '0x10', '1:00', 'NaN'],
  },
  {
    name: 'latitude',
    parseCell: createCoordinateParser(90),
    accepted: [
      [-34.545, -34.545, '-34.545', '-34,545', '−34.545°', '(34.545)', '34,545-'],
      [0, '1e-320'],
    ],
    refused: ['-345.453', '34.5 S', '-34.545.300'],
  },
  {
    name: 'day',
    parseCell: (cell) => parseDay(cell, undefined),
    accepted: [
      [6, 'sat', 'Sábado', 'SAB.', 'sábados', 'Saturday'],
      [2, 'mar', 'Tues'],
      [
        '2027-12-25',
        '2027-12-25',
        '25/12/2027',
        '12/25/27',
        '25.12.2027',
        '2027/12/25',
        '25-dic-27',
        46746,
        'sábado, 25 de diciembre de 2027',
        'Saturday, December 25, 2027',
      ],
      [
        '2027-03-04',
        new Date('2027-03-04'),
        'Mar 4, 2027',
        '4 de marzo de 2027',
        '2027-03-04 00:00:00',
      ],
      ['2027-03-03', '03/03/2027'],
    ],
    refused: [
      '04/03/2027',
      '2027-02-30',
      '25/12',
      'm',
      '-',
      'lun-vie',
      '0000-01-01',
      40327,
      'lunes 25/12/2027',
    ],
  },
  {
    name: 'day with --date-order dmy',
    parseCell: (cell) => parseDay(cell, 'dmy'),
    accepted: [['2027-03-04', '04/03/2027', '2027-03-04']],
    refused: ['12/25/2027'],
  },
  {
    name: 'day with --date-order mdy',
    parseCell: (cell) => parseDay(cell, 'mdy'),
    accepted: [['2027-04-03', '04/03/2027']],
    refused: ['25/12/2027'],
  },
  {
    name: 'start times',
    parseCell: parseStartTimes,
    accepted: [
      [
        ['14:30'],
        '14:30',
        '14.30',
        14.3,
        '2:30 PM',
        '02:30:00 p. m.',
        '14h30',
        '14:30 hs.',
        new Date('1899-12-30T14:29:59.999Z'),
      ],
      [
        ['00:00', '12:00'],
        '12 AM, 12 PM',
        '0:00;12:00',
        '0hs y 12hs',
        '00:00\n12:00',
        '00:00 | 12:00',
      ],
      [['20:00'], 20, '20', new Date('1904-01-01T20:00Z')],
      [[], 'Cerrado', 'closed'],
    ],
    refused: [
      '24:00',
      '14:60',
      '14:00-22:00',
      '14:00 a 22:00',
      '18,15',
      '2:30, 4:00 PM',
      '14:30:15',
      14.5,
      0.75,
      new Date('1899-12-31T00:30Z'),
      new Date(NaN),
      new Date('2027-03-04'),
    ],
  },
  {
    name: 'time zone',
    parseCell: parseTimeZone,
    accepted: [
      ['America/Argentina/Buenos_Aires', 'america/argentina/buenos aires'],
      ['America/Argentina/Cordoba', 'América/Argentina/Córdoba'],
    ],
    refused: ['-03:00', 'GMT-3', 'ART', 'America/Atlantis'],
  },
  {
    name: 'text',
    parseCell: parseLine,
    accepted: [
      ['El Ñandú 👻', ' El\u00A0 Ñandú\n👻\u200B', 'El Ñandú 👻'.normalize('NFD')],
      ['1984', 1984],
      ...['SÃO PAULO', 'O’Higgins', 'Run—or I—well—hide', '¡Salí!¡Ya!'].map((text) => [text, text]),
    ],
    refused: [
      'a\0b',
      'a\uD800',
      'S\uFFFDtano',
      '\x1B[31mred',
      'x'.repeat(201),
      new Date(0),
      'SÃ³tano',
      'C¢rdoba',
      'C—rdoba',
    ],
  },
])('$name', ({ parseCell, accepted, refused }) => {
  it.each(accepted.flatMap(([expected, ...cells]) => cells.map((cell) => [cell, expected])))(
    'reads %j as %j',
    (cell, expected) => expect(parseCell(cell)).toEqual(expected),
  );

  it.each(refused)('refuses %j', (cell) =>
    expect(() => parseCell(cell)).toThrow(CatalogInputError),
  );
});
