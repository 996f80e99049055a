import { formatAmount, parseAmount } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { AppDialog } from '../../../components/AppDialog';
import { FilterPills } from '../../../components/FilterPills';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useI18n } from '../../../locales';
import { topUpPresets, topUpProblem } from './topUpRules';

type Props = { onChoose: (halalas: number) => void; onDismiss: () => void };

export function TopUpDialog({ onChoose, onDismiss }: Props): ReactNode {
  const { t, money, errorText } = useI18n();
  const [typed, setTyped] = useState(formatAmount(topUpPresets[1]));
  const [tried, setTried] = useState(false);
  const { value: amount = 0, error } = parseAmount(typed);
  const problem = error ?? topUpProblem(amount);
  const submit = (): void => (problem ? setTried(true) : onChoose(amount));
  return (
    <AppDialog
      title={t('wallet.topUp')}
      onDismiss={onDismiss}
      actions={<PillButton small label={t('common.continue')} onPress={submit} />}
    >
      <FilterPills<number>
        wrap
        label={t('wallet.presets')}
        options={topUpPresets.map((value) => ({ value, label: money(value) }))}
        value={amount}
        onChange={(value) => setTyped(formatAmount(value))}
      />
      <TextField
        ltr
        label={t('wallet.amount')}
        inputMode="decimal"
        value={typed}
        hint={errorText('topup_out_of_range')}
        error={tried && problem ? errorText(problem) : undefined}
        trailing={<Text color="muted">{t('common.currency')}</Text>}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </AppDialog>
  );
}
