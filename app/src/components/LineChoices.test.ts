import { translators } from '../locales';
import { choiceText } from './LineChoices';

test.each([
  ['Pickles', 'مخلل'],
  ['No pickles', 'بدون مخلل'],
  ['Without Pickles', 'من غير مخلل'],
])('an ingredient entered as "%s" is left out with one "No"', (nameEn, nameAr) => {
  const option = { kind: 'remove', nameEn, nameAr } as const;
  expect([choiceText(option, translators.en), choiceText(option, translators.ar)]).toEqual([
    'No pickles',
    'بدون مخلل',
  ]);
});
