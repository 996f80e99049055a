import { formatPhone, type Person } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useDrivers, useRemoveDriver } from '../../../queries/staff';
import { AddDriverDialog } from './AddDriverDialog';

function DriverCard({ driver }: { driver: Person }): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const remove = useRemoveDriver();
  const name = driver.name || t('common.roles.driver');
  return (
    <Card>
      <Row gap="md">
        <Icon name="moped-outline" color="green" />
        <Row fill wrap gap="md">
          <Text bold>{name}</Text>
          <Text ltr selectable color="muted">
            {formatPhone(driver.phone ?? '')}
          </Text>
        </Row>
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('common.removeNamed', { name })}
          onPress={() => setAsking(true)}
        />
      </Row>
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
    </Card>
  );
}

export function DriversScreen(): ReactNode {
  const { t } = useI18n();
  const drivers = useDrivers();
  const [adding, setAdding] = useState(false);
  const add = <PillButton icon="plus" label={t('staff.drivers.add')} onPress={() => setAdding(true)} />;
  return (
    <Screen title={t('common.screens.Drivers')} foot={add}>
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
