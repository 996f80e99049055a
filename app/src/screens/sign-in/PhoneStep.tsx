import { formatPhone, parseGroupCode, parsePhone, type CodeSent } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { Heading } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { pendingLink } from '../../device/links';
import { useI18n } from '../../locales';
import { useRequestCode } from '../../queries/signIn';

export type SentCode = CodeSent & { phone: string };

type Props = { lastSent?: SentCode; onTyping: () => void; onSent: (sent: SentCode) => void };

export function PhoneStep({ lastSent, onTyping, onSent }: Props): ReactNode {
  const { t, locale, errorText } = useI18n();
  const [typed, setTyped] = useState(formatPhone(lastSent?.phone ?? ''));
  const [invalid, setInvalid] = useState(false);
  const request = useRequestCode();
  const isInvited = parseGroupCode(pendingLink() ?? '') !== null;

  function submit(): void {
    const phone = parsePhone(typed);
    setInvalid(!phone);
    if (!phone || request.isPending) return;
    request.mutate(
      { phone, locale },
      {
        onSuccess: (sent) => onSent({ ...sent, phone }),
        // A code went to this number moments ago, and still works.
        onError: ({ code, details: { retryAt } }) => {
          if (code === 'code_too_soon' && retryAt) {
            onSent({ ...(lastSent?.phone === phone && lastSent), phone, resendAt: retryAt });
          }
        },
      },
    );
  }

  return (
    <>
      <Heading>{t(isInvited ? 'signIn.invitedTitle' : 'signIn.phoneTitle')}</Heading>
      <TextField
        ltr
        icon="cellphone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        error={invalid ? errorText('phone_invalid') : undefined}
        placeholder="05X XXX XXXX"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setInvalid(false);
          onTyping();
        }}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={request.error} onRetry={request.error?.isRefusal ? undefined : submit} />
      <PillButton label={t('signIn.sendCode')} loading={request.isPending} onPress={submit} />
    </>
  );
}
