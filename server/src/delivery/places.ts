import { createSearch, latinDigits, type Place, type Point } from '@burger/domain';
import { pointSchema } from '@burger/domain/schemas';
import { districts } from './districts';

// People write "Al Nakheel" as often as "An Nakheel", and put "district" or "حي" beside a name.
const searchDistricts = createSearch(districts, ({ nameEn, nameAr }) => [
  nameEn,
  nameEn.replace(/^A[a-z]{1,2} /, 'Al'),
  nameAr,
  'district Riyadh حي الرياض',
]);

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
  if (!point) return searchDistricts(query.replace(/[\p{Pd},،]/gu, ' '));
  const name = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
  return [{ ...point, nameEn: name, nameAr: name, approximate: false }];
}
