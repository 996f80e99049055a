import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { type Locale, STAMPS_PER_REWARD } from '@burger/domain';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { branchSettings } from '../branch/service';
import type { Config } from '../platform/config';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { iconFile } from '../platform/paths';
import { stampCards } from './tables';

const words = {
  en: { title: 'Stamp card', stamps: 'Stamps', rewards: 'Free meals' },
  ar: { title: 'بطاقة الأختام', stamps: 'الأختام', rewards: 'وجبات مجانية' },
};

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
  const icon = await readFile(iconFile);
  const iconAt = (scale: number): Promise<Buffer> =>
    sharp(icon)
      .resize(29 * scale)
      .png()
      .toBuffer();
  // Loaded on first use: few customers ask for a pass, and the library is large.
  const { PKPass } = await import('passkit-generator');

  const pass = new PKPass(
    { 'icon.png': await iconAt(1), 'icon@2x.png': await iconAt(2), 'icon@3x.png': await iconAt(3) },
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
      description: words[locale].title,
    },
  );
  pass.type = 'storeCard';
  pass.primaryFields.push({
    key: 'stamps',
    label: words[locale].stamps,
    value: `${stamps} / ${STAMPS_PER_REWARD}`,
  });
  pass.secondaryFields.push({ key: 'rewards', label: words[locale].rewards, value: rewardsAvailable });
  return pass.getAsBuffer();
}
