export type Mode = 'demo' | 'production';

export type Config = {
  mode: Mode;
  /** Signs tokens and links, and hashes sign-in codes. */
  secret: string;
  /** Null in the demo, which answers at whatever address it was reached on. */
  publicUrl: string | null;
  /** Where Expo's development server shows the web app, which may then call this server. */
  appUrl?: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy: string | false;
  codeCaps: { perAddressHourly: number; daily: number };
  /** Signs Apple Wallet passes. Certificates and the key are PEM. */
  pass: {
    passTypeId: string;
    teamId: string;
    certificate: string;
    key: string;
    keyPassphrase?: string;
    appleCertificate: string;
  } | null;
  /** The contents of Apple Pay's domain association file. */
  applePayDomainAssociation: string | null;
  /** The phone apps that may open this server's group invitations. */
  phoneApps?: { iosId?: string; androidId?: string; androidFingerprints?: string[] };
};
