import which from 'which';

/** @returns {string | null} Debian keeps it off an ordinary user's PATH. */
export const findNginx = () =>
  which.sync('nginx', { nothrow: true }) ?? which.sync('/usr/sbin/nginx', { nothrow: true });
