export type Mode = 'demo' | 'production';

export type Config = {
  mode: Mode;
  /** Signs tokens and links, and hashes sign-in codes. */
  secret: string;
  /** Null in the demo, which answers at whatever address it was reached on. */
  publicUrl: string | null;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy: string | false;
  codeCaps: { perAddressHourly: number; daily: number };
  /** The contents of Apple Pay's domain association file. */
  applePayDomainAssociation: string | null;
};
