import '../../../locales/deferred';
import { itemFormSchema, itemValues, newGroup } from './itemForm';

const sauces = ['Garlic', 'Ranch'].map((nameEn) => ({ nameEn, nameAr: 'صوص', priceHalalas: '' }));

test.each(['2', ''])('a maximum typed as "%s" reopens as it was typed', (max) => {
  const saved = itemFormSchema.parse({
    ...itemValues({
      categoryId: '3f0c2a52-8d0e-4d5b-9a55-0c1f6f1b7a10',
      nameAr: 'بطاطس',
      nameEn: 'Fries',
      priceHalalas: 900,
    }),
    optionGroups: [{ ...newGroup('extra'), max, options: sauces }],
  });
  expect(itemValues(saved).optionGroups).toMatchObject([{ max }]);
});
