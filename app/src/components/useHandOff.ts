import { useI18n } from '../locales';
import { showToast } from './toast';

/** Says so when no app on the device takes a call or a route. */
export function useHandOff(): (opening: Promise<unknown>) => void {
  const { t } = useI18n();
  return (opening) => void opening.catch(() => showToast({ kind: 'error', message: t('driver.cannotOpen') }));
}
