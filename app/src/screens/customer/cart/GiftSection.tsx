import { formatPhone, type Gift } from '@burger/domain';
import { giftSchema } from '@burger/domain/schemas';
import { space } from '@burger/theme';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppDialog } from '../../../components/AppDialog';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

const blank: Gift = { recipientName: '', recipientPhone: '', giftNote: '' };

export function GiftSection(): ReactNode {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const gift = useAppSelector(({ cart }) => cart.gift);
  const [open, setOpen] = useState(false);
  // The form lives outside the dialog, so closing it loses no typing.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(giftSchema),
    values: gift ? { ...gift, recipientPhone: formatPhone(gift.recipientPhone) } : blank,
  });
  const keep = (saved?: Gift): void => {
    dispatch(cartChanged({ gift: saved }));
    setOpen(false);
  };
  const actions = (
    <>
      {gift && <PillButton variant="danger" label={t('common.remove')} onPress={keep} />}
      <PillButton label={t('common.save')} onPress={handleSubmit(keep)} />
    </>
  );
  return (
    <Card style={styles.card}>
      <ListRow
        icon="gift-outline"
        label={gift ? t('cart.gift.for', { name: gift.recipientName }) : t('cart.gift.title')}
        description={gift ? gift.giftNote : t('cart.gift.help')}
        onPress={() => setOpen(true)}
      />
      <AppDialog
        visible={open}
        title={t('cart.gift.title')}
        onDismiss={() => setOpen(false)}
        actions={actions}
      >
        <FormField control={control} name="recipientName" label={t('cart.gift.name')} />
        <FormField control={control} name="recipientPhone" label={t('cart.gift.phone')} inputMode="tel" ltr />
        <FormField control={control} name="giftNote" label={t('cart.gift.note')} multiline />
      </AppDialog>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
