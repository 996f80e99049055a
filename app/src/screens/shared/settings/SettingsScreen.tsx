import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { inlinePhone } from '../../../components/inlinePhone';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { signOut, useMe } from '../../../queries/me';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { NameDialog } from './NameDialog';
import { NotificationsRow } from './NotificationsRow';
import { Preferences } from './Preferences';

export function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { name, phone, role } = useMe();
  const [dialog, setDialog] = useState<'name' | 'delete'>();
  const close = (): void => setDialog(undefined);
  return (
    <Screen title={t('common.screens.Settings')}>
      <Card tile>
        <Row>
          <Column fill>
            <Text variant="heading">{name}</Text>
            <Row>
              <Text color="muted">{inlinePhone(phone)}</Text>
            </Row>
          </Column>
          <IconButton
            icon="pencil-outline"
            color="green"
            label={t('settings.editName')}
            onPress={() => setDialog('name')}
          />
        </Row>
      </Card>
      <Preferences />
      <Column>
        <Heading>{t('settings.account')}</Heading>
        {role === 'customer' && (
          <>
            <NotificationsRow />
            <ListRow
              icon="credit-card-outline"
              label={t('common.screens.SavedCards')}
              onPress={() => navigation.navigate('SavedCards')}
            />
            <ListRow
              icon="map-marker-outline"
              label={t('common.screens.Addresses')}
              onPress={() => navigation.navigate('Addresses')}
            />
          </>
        )}
        <ListRow
          icon="shield-account-outline"
          label={t('common.screens.AccountData')}
          onPress={() => navigation.navigate('AccountData')}
        />
        <ListRow icon="logout" label={t('common.signOut')} trailing={null} onPress={signOut} />
        {role !== 'staff' && (
          <ListRow
            danger
            icon="trash-can-outline"
            label={t('settings.delete.action')}
            trailing={null}
            onPress={() => setDialog('delete')}
          />
        )}
      </Column>
      {dialog === 'name' && <NameDialog onDismiss={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onDismiss={close} />}
    </Screen>
  );
}
