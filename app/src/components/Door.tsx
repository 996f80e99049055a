import type { Destination } from '@burger/domain';
import type { ReactNode } from 'react';
import { openDirections } from '../device/handOff';
import { useI18n } from '../locales';
import { Banner } from './Banner';
import { describeAddress } from './describeAddress';
import { ListRow } from './ListRow';
import { PillButton } from './PillButton';
import { useHandOff } from './useHandOff';

/** Where a delivery goes, for whoever takes it there. */
export function Door({ address }: { address: Destination }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const handOff = useHandOff();
  return (
    <>
      <ListRow icon="map-marker-outline" label={address.label} description={describeAddress(address, i18n)} />
      {address.notes ? <Banner tone="warning" icon="note-text-outline" message={address.notes} /> : null}
      <PillButton
        small
        variant="secondary"
        icon="navigation-variant-outline"
        label={t('driver.navigate')}
        onPress={() => handOff(openDirections(address))}
      />
    </>
  );
}
