import { findUnit } from '../format/numberText';
import { foldText } from '../format/text';
import type { LengthUnit } from '../format/units';

/** What a column's title says that it holds. `other` is a number that is neither a distance nor a height. */
export type TitleKind = 'distance' | 'leg' | 'height' | 'name' | 'other';

// In order of precedence: "Elevation gain" is no height, and "Leg distance" is a leg. The text is folded.
const TITLE_PATTERNS: [TitleKind, RegExp][] = [
  [
    'other',
    /gain|loss|ascent|descent|climb|change|diff|grad|slope|time|hour|pace|bearing|\b(lat|lon|lng)(g|g?itude)?\b|\b(no|nr|up|down|mins?)\b|stieg|zeit|hohenmeter|denivel|[#%+]/,
  ],
  [
    'height',
    /elev|altitud|height|hohe|hoehe|hoogte|quota|\b(alt|ele|ht|cota|asl|amsl)\b/,
  ],
  [
    'leg',
    /\b(legs?|segment|split|section|stage|interval|previous|prev|last|next|between|teilstrecke|etappe)\b/,
  ],
  [
    'distance',
    /dist|mile|kilomet|strecke|entfernung|afstand|\bcum|\b(km|kms|mi|total)\b/,
  ],
  [
    'name',
    /name|place|landmark|location|point|description|station|feature|\b(ort|lieu|nom|lugar)\b/,
  ],
];

function splitIntoWords(title: string): string[] {
  return foldText(title.replace(/([a-z])([A-Z])/g, '$1 $2')).split(
    /[^a-z#%+]+/,
  );
}

export function classifyTitle(title: string): TitleKind | undefined {
  const words = splitIntoWords(title).join(' ');
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function findUnits(title: string): LengthUnit[] {
  return splitIntoWords(title).flatMap(
    word => findUnit(word === 'mileage' ? 'mi' : word) ?? [],
  );
}

/** A leg column that gives the way to the next row, and not from the previous one. */
export function isLegToNext(title: string): boolean {
  return splitIntoWords(title).includes('next');
}

/** Splits a header line that has only spaces between its titles. A unit stays with its quantity. */
export function splitTitles(line: string): string[] {
  if (/\S {2,}\S/.test(line)) {
    return line.split(/ {2,}/);
  }
  const titles: string[] = [];
  for (const word of line.split(/\s+/)) {
    const previous = titles.at(-1) ?? '';
    const isQuantity = ![undefined, 'name'].includes(classifyTitle(previous));
    const isUnitOfPrevious =
      findUnit(word) !== undefined &&
      isQuantity &&
      findUnits(previous).length === 0;
    if (
      previous !== '' &&
      (/^[([]|^(in|gain|loss|change)$/i.test(word) || isUnitOfPrevious)
    ) {
      titles[titles.length - 1] += ` ${word}`;
    } else {
      titles.push(word);
    }
  }
  return titles;
}
