import { randomUUID } from 'node:crypto';
import { itemInputSchema, offerInputSchema } from '@burger/domain/schemas';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { sampleCategories, sampleOffers } from '.';

const items = sampleCategories.flatMap((category) => category.items);

describe('the sample menu', () => {
  it.each(items)('has a $nameEn that the menu editor would accept', (item) => {
    expect(itemInputSchema.safeParse({ ...item, categoryId: randomUUID() }).error).toBeUndefined();
  });

  it.each(sampleOffers)('has an offer "$titleEn" that the offer editor would accept', (offer) => {
    const dates = { startsAt: '2027-01-01T15:00:00Z', endsAt: '2027-02-01T15:00:00Z' };
    expect(offerInputSchema.safeParse({ ...offer, ...dates }).error).toBeUndefined();
  });

  it('asks for one drink with every burger and meal', () => {
    const mains = sampleCategories.slice(0, 3).flatMap((category) => category.items);
    for (const { optionGroups } of mains) {
      expect(optionGroups).toContainEqual(expect.objectContaining({ kind: 'drink', min: 1, max: 1 }));
    }
  });

  it('gives an option the same names and kind on every item', () => {
    const options = items
      .flatMap((item) => item.optionGroups ?? [])
      .flatMap(({ kind, options }) => options.map((option) => ({ ...option, kind })));
    const distinct = new Set(options.map(({ kind, nameEn, nameAr }) => `${kind} ${nameEn} ${nameAr}`)).size;
    expect(new Set(options.map((option) => option.nameEn)).size).toBe(distinct);
    expect(new Set(options.map((option) => option.nameAr)).size).toBe(distinct);
  });
});

describe('the sample pictures', () => {
  it.each([
    { name: 'item', entries: items, height: 90 },
    { name: 'offer', entries: sampleOffers, height: 60 },
  ])('render a different picture for each $name', async ({ entries, height }) => {
    const seen = new Set<string>();
    for (const { picture } of entries) {
      const { data, info } = await sharp(Buffer.from(picture()))
        .resize(120)
        .raw()
        .toBuffer({ resolveWithObject: true });
      expect(info.height).toBe(height);
      seen.add(data.toString('base64'));
    }
    expect(seen.size).toBe(entries.length);
  });

  it('are the same on every run, with no text, links or broken numbers', () => {
    for (const { picture } of [...items, ...sampleOffers]) {
      const svg = picture();
      expect(picture() === svg).toBe(true);
      expect(svg.match(/<text|href|NaN|undefined/)?.[0]).toBeUndefined();
    }
  });
});
