import { createSearch, foldForSearch, latinDigits, type Place, type Point } from '@burger/domain';
import { pointSchema } from '@burger/domain/schemas';
import { districts } from './districts';

// People write "Al Nakheel" as often as "An Nakheel", and put "district" or "حي" beside a name.
const searchDistricts = createSearch(districts, ({ nameEn, nameAr }) => [
  nameEn,
  nameEn.replace(/^A[a-z]{1,2} /, 'Al'),
  nameAr,
  'district Riyadh حي الرياض',
]);

/** A name without its article, vowels and doubled letters, which are where its spellings differ. */
const outline = (text: string): string =>
  ` ${foldForSearch(text)} `
    .replace(/\b(riyadh|[ae][ldnrstz]h?)\b|الرياض|(?<=\s)ال/g, '')
    .replace(/[aeiouyw'’اءوي]|[hه](?=\s)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/(.)\1/g, '$1');

const outlines = districts.map((place) => ({ place, names: [place.nameEn, place.nameAr].map(outline) }));

/** For another spelling, or a whole address that has the district in it. */
function districtsNamedIn(text: string): Place[] {
  const typed = outline(text);
  return outlines.filter(({ names }) => names.some((name) => typed.includes(name))).map(({ place }) => place);
}

function findDistricts(query: string): Place[] {
  const words = query.replace(/[\p{Pd},،]/gu, ' ');
  const matches = searchDistricts(words);
  return matches.length > 0 ? matches : districtsNamedIn(words);
}

const DECIMALS = /(-?\d{1,3}\.\d+)°?\s*N?(?:\s*(?:[,،]|%2C)[\s+]*|\s+)(-?\d{1,3}\.\d+)/i;
/** In a map's link this is the pin, while the pair after "@" is only where the view was. */
const LINKED_PIN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const DEGREES_MINUTES_SECONDS = /(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)["″”]\s*([NSEW])/g;

/** Coordinates as map apps copy them: decimals, degrees with minutes and seconds, or inside a link. */
function parseCoordinates(pasted: string): Point | undefined {
  const text = latinDigits(pasted)
    .replace(/\p{Cf}/gu, '')
    .replace(/٫/g, '.');
  const decimals = (LINKED_PIN.exec(text) ?? DECIMALS.exec(text))?.slice(1).map(Number);
  const [lat, lng] =
    decimals ??
    [...text.matchAll(DEGREES_MINUTES_SECONDS)].map(
      ([, degrees, minutes, seconds, side]) =>
        (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600) *
        (side === 'S' || side === 'W' ? -1 : 1),
    );
  return pointSchema.safeParse({ lat, lng }).data;
}

export function findPlaces(query: string): Place[] {
  const point = parseCoordinates(query);
  if (!point) return findDistricts(query);
  const name = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
  return [{ ...point, nameEn: name, nameAr: name, approximate: false }];
}
