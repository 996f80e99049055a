import type { Person } from '@burger/domain';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';

import { IconButton } from '../../../components/IconButton';
import { inlinePhone } from '../../../components/inlinePhone';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';

import { useI18n } from '../../../locales';
import { useDrivers, useRemoveDriver } from '../../../queries/staff';
import { RecordRow } from '../editing/RecordRow';
import { useIsWide } from '../useIsWide';
import { AddDriverDialog } from './AddDriverDialog';

function DriverCard({ driver }: { driver: Person }): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const remove = useRemoveDriver();
  const name = driver.name || t('common.roles.driver');
  return (
    <>
      <RecordRow title={name} detail={inlinePhone(driver.phone ?? '')}>
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('common.removeNamed', { name })}
          onPress={() => setAsking(true)}
        />
      </RecordRow>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('common.removeNamed', { name })}
        message={t('staff.drivers.removeHelp')}
        confirmLabel={t('common.remove')}
        loading={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(driver.id)}
        onDismiss={() => {
          setAsking(false);
          remove.reset();
        }}
      />
    </>
  );
}

export function DriversScreen(): ReactNode {
  const { t } = useI18n();
  const drivers = useDrivers();
  const [adding, setAdding] = useState(false);
  const label = t(useIsWide() ? 'staff.drivers.add' : 'common.add');
  const add = <PillButton small icon="plus" label={label} onPress={() => setAdding(true)} />;
  return (
    <Screen title={t('common.screens.Drivers')} actions={add}>
      <QueryState query={drivers}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState
              icon="moped-outline"
              title={t('staff.drivers.empty')}
              message={t('staff.drivers.addHelp')}
            />
          ) : (
            <Column gap="sm">
              {people.map((driver) => (
                <DriverCard key={driver.id} driver={driver} />
              ))}
            </Column>
          )
        }
      </QueryState>
      {adding && <AddDriverDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
