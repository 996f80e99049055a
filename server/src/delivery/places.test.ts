import { expect, test } from 'vitest';
import { findPlaces } from './places';

test.each(['nakheel', 'Al Nakheel', 'al-nakheel district', 'AlNakheel', 'النخيل', 'حي النَّخيل، الرياض'])(
  '"%s" finds the district, marked approximate',
  (query) => expect(findPlaces(query)).toMatchObject([{ nameEn: 'An Nakheel', approximate: true }]),
);

test.each([
  '24.75, 46.625',
  '(24.75,46.625)',
  '24.75 46.625',
  '24.75° N, 46.625° E',
  '\u200f٢٤٫٧٥، ٤٦٫٦٢٥',
  `24°45'00.0"N 46°37'30.0"E`,
  'https://maps.example/?ll=24.75%2C46.625&z=15',
  'https://maps.example/place/@24.7,46.6,17z/data=!3d24.75!4d46.625',
])('%s is an exact point', (query) =>
  expect(findPlaces(query)).toMatchObject([{ lat: 24.75, lng: 46.625, approximate: false }]),
);

test.each(['Atlantis', '124.75, 46.625', '24.75'])('"%s" finds nothing', (query) =>
  expect(findPlaces(query)).toEqual([]),
);

test.each([
  ['حى الشفاء', 'Ash Shifa'],
  ['الملقى', 'Al Malqa'],
  ['Ulayya', 'Al Olaya'],
  ['Al-Sulaymaniya, Riyadh', 'As Sulimaniyah'],
  ['Yasmeen', 'Al Yasmin'],
  ['شارع التحلية، حي السليمانية، الرياض 12244', 'As Sulimaniyah'],
])('"%s", spelt another way or inside an address, finds %s', (query, nameEn) =>
  expect(findPlaces(query)).toMatchObject([{ nameEn }]),
);
