import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { type Locale, STAMPS_PER_REWARD } from '@burger/domain';
import { brand } from '@burger/theme/tokens';
import { eq, sql } from 'drizzle-orm';

import { branchSettings } from '../branch/service';
import type { Config } from '../platform/config';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { iconFile } from '../platform/paths';
import { stampCards } from './tables';

const words = {
  en: {
    title: 'Stamp card',
    stamps: 'Stamps',
    outOf: 'of',
    rewards: 'Free meals',
    refresh: 'To see your latest stamps here, add the card again from the app.',
  },
  ar: {
    title: 'بطاقة الأختام',
    stamps: 'الأختام',
    outOf: 'من',
    rewards: 'وجبات مجانية',
    refresh: 'عشان تشوف آخر أختامك هنا، أضف البطاقة مرة ثانية من التطبيق.',
  },
};

const pictureSides = { icon: 29, logo: 50 };
const scales = { '': 1, '@2x': 2, '@3x': 3 };

/** Wallet takes colours only as `rgb(r, g, b)`. */
const rgb = (hex: string): string => `rgb(${Buffer.from(hex.slice(1), 'hex').join(', ')})`;

async function drawPictures(): Promise<Record<string, Buffer>> {
  const { default: sharp } = await import('sharp');
  const icon = await readFile(iconFile);
  const files: Record<string, Buffer> = {};
  for (const [name, side] of Object.entries(pictureSides))
    for (const [suffix, scale] of Object.entries(scales))
      files[`${name}${suffix}.png`] = await sharp(icon)
        .resize(side * scale)
        .png()
        .toBuffer();
  return files;
}

/** One serial for good, so that adding the pass again replaces the old one in Wallet. */
export async function ensurePassSerial(ctx: Context, userId: string): Promise<string> {
  const [card] = await ctx.db
    .insert(stampCards)
    .values({ userId, passSerial: randomUUID() })
    .onConflictDoUpdate({
      target: stampCards.userId,
      set: { passSerial: sql`coalesce(${stampCards.passSerial}, excluded.pass_serial)` },
    })
    .returning();
  return found(card?.passSerial);
}

export async function signPass(
  ctx: Context,
  signer: NonNullable<Config['pass']>,
  serialNumber: string,
  locale: Locale,
): Promise<Buffer> {
  const { stamps, rewardsAvailable } = found(
    (await ctx.db.select().from(stampCards).where(eq(stampCards.passSerial, serialNumber)))[0],
  );
  const branch = await branchSettings(ctx);
  const name = locale === 'ar' ? branch.nameAr : branch.nameEn;
  const say = words[locale];
  // Loaded on first use: few customers ask for a pass, and the library is large.
  const { PKPass } = await import('passkit-generator');

  const pass = new PKPass(
    await drawPictures(),
    {
      wwdr: signer.appleCertificate,
      signerCert: signer.certificate,
      signerKey: signer.key,
      signerKeyPassphrase: signer.keyPassphrase,
    },
    {
      formatVersion: 1,
      passTypeIdentifier: signer.passTypeId,
      teamIdentifier: signer.teamId,
      serialNumber,
      organizationName: name,
      logoText: name,
      description: say.title,
      backgroundColor: rgb(brand.cream),
      foregroundColor: rgb(brand.ink),
      labelColor: rgb(brand.deepGreen),
      sharingProhibited: true,
    },
  );
  pass.type = 'storeCard';
  pass.primaryFields.push({
    key: 'stamps',
    label: say.stamps,
    value: `${stamps} ${say.outOf} ${STAMPS_PER_REWARD}`,
  });
  pass.secondaryFields.push({ key: 'rewards', label: say.rewards, value: rewardsAvailable });
  pass.backFields.push({ key: 'refresh', value: say.refresh });
  return pass.getAsBuffer();
}
