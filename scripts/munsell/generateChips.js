// Writes the bundled Munsell chips. Run: node -r @babel/register scripts/munsell/generateChips.js
//
// soilColorBook.json lists each page's charts. A chart has one line of color names for each value,
// in chroma order, which ends where the row's chips end. The names follow the USDA NASIS color name
// table and Thomas Perrin's CC0 palette. The munsell package converts the renotation data to sRGB.

import fs from 'fs';
import path from 'path';
import { munsellToHex } from 'munsell';
import { formatNotation } from '../../src/Domain/Munsell/notation';
import BOOK_PAGES from './soilColorBook.json';

const OUTPUT_PATH = path.join(
  __dirname,
  '../../src/Domain/Munsell/data/soilColors.json',
);

const capitalizeName = name => name[0].toUpperCase() + name.slice(1);

const listChartChips = ({ hues, chromas, names }) =>
  hues.flatMap(hue =>
    Object.entries(names).flatMap(([valueLabel, rowNames]) =>
      rowNames.split(', ').map((name, index) => {
        const color = {
          hue,
          value: parseFloat(valueLabel),
          chroma: chromas[index],
        };
        const hex = munsellToHex(formatNotation(color));
        return { ...color, hex, name: capitalizeName(name) };
      }),
    ),
  );

const buildPage = ({ label, charts }) => ({
  label,
  values: Object.keys(charts[0].names).map(parseFloat),
  columns: charts.flatMap(({ hues, chromas }) =>
    hues.flatMap(hue => chromas.map(chroma => ({ hue, chroma }))),
  ),
});

const formatLines = records =>
  records.map(record => JSON.stringify(record)).join(',\n');

// The White page repeats the value 8 chips of other pages.
const chipsByNotation = new Map(
  BOOK_PAGES.flatMap(page => page.charts)
    .flatMap(listChartChips)
    .map(chip => [formatNotation(chip), chip]),
);
const pageLines = formatLines(BOOK_PAGES.map(buildPage));
const chipLines = formatLines([...chipsByNotation.values()]);

fs.writeFileSync(
  OUTPUT_PATH,
  `{"pages":[\n${pageLines}\n],"chips":[\n${chipLines}\n]}\n`,
);
console.log(`Wrote ${chipsByNotation.size} chips`);
