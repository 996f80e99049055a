import { isRatingOpen, MINUTE, type Order } from '@burger/domain';
import { ratingInputSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AppDialog } from '../../../components/AppDialog';
import { ErrorBanner } from '../../../components/Banner';
import { FormField } from '../../../components/FormField';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/toast';
import { askForStoreReview } from '../../../device/storeReview';
import { useI18n } from '../../../locales';
import { useServerNow } from '../../../queries/branch';
import { useMe } from '../../../queries/me';
import { useRateOrder } from '../../../queries/orders';
import { StarPicker, Stars } from './Stars';

type Props = { order: Order; small?: boolean };

// The form lives outside its dialog, so closing that loses nothing.
function RatingForm({ order, small }: Props): ReactNode {
  const { t } = useI18n();
  const [open, setOpen] = useState(false);
  const rate = useRateOrder(order.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ratingInputSchema),
    defaultValues: { stars: 0, comment: '' },
  });
  const { field: stars } = useController({ control, name: 'stars' });

  function thank(): void {
    setOpen(false);
    showToast({ message: t('orders.rating.thanks') });
    askForStoreReview().catch(console.warn);
  }
  const send = handleSubmit((rating) => rate.mutateAsync(rating).then(thank, () => undefined));

  return (
    <>
      <PillButton
        small={small}
        variant="secondary"
        icon="star-outline"
        label={t('orders.rating.action')}
        onPress={() => setOpen(true)}
      />
      <AppDialog
        visible={open}
        title={t('orders.rating.title')}
        onDismiss={() => setOpen(false)}
        actions={
          <PillButton
            small
            label={t('orders.rating.send')}
            disabled={stars.value === 0}
            loading={rate.isPending}
            onPress={() => void send()}
          />
        }
      >
        <StarPicker stars={stars.value} onChange={stars.onChange} />
        <FormField multiline control={control} name="comment" label={t('orders.rating.comment')} />
        <ErrorBanner error={rate.error} />
      </AppDialog>
    </>
  );
}

/** The button while the order can be rated, and its stars once it has been. */
export function RateButton({ order, small }: Props): ReactNode {
  const now = useServerNow(MINUTE);
  if (useMe().id !== order.userId) return null;
  if (order.rating) return <Stars stars={order.rating.stars} />;
  return isRatingOpen(order, now) && <RatingForm order={order} small={small} />;
}
