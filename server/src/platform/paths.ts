import { fileURLToPath } from 'node:url';

// The built server (dist/server/js) lies as deep in the package as this file does.
const inPackage = (path: string): string => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const migrationsFolder = inPackage('server/migrations');
export const webFolder = inPackage('dist/web');
export const iconFile = inPackage('app/assets/icon.png');
