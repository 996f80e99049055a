import { SECOND, type Bill, type Cart, type Pay, type PaymentConfig } from '@burger/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { PayRequest } from '../../../api/payments';
import { applePay } from '../../../device/applePay';
import { useI18n } from '../../../locales';
import { serverNow, useBranch } from '../../../queries/branch';
import {
  pay,
  succeedsWithin,
  tokeniseCard,
  useAttempt,
  validateMerchant,
  whileVerifying,
} from '../../../queries/checkout';
import { useMe } from '../../../queries/me';
import { useAppDispatch } from '../../../store';
import { cardUsed, outcomeSeen } from '../../../store/payment';
import { settingsChanged } from '../../../store/settings';
import { brandOf, cardSchema, type CardFields, type CheckedCard } from './cardRules';
import { isNewCard, methodOfBrand, type Way } from './ways';

export type Purchase = Bill & { cart?: Cart; groupId?: string };

/** Something that the customer must answer before the payment is sent. `answer` gets null if they back out. */
export type Step =
  | { kind: 'verification'; url: string; answer: (returnAddress: string | null) => void }
  | { kind: 'simulatedSheet'; amount: number; answer: (token: object | null) => void };

export type Payer = {
  form: UseFormReturn<CardFields, unknown, CheckedCard>;
  saveCard: boolean;
  setSaveCard: (save: boolean) => void;
  step: Step | undefined;
  busy: boolean;
  /** Why the last try failed, before or after it was sent. */
  failure: unknown;
  clearFailure: () => void;
  /** A total of 0 needs no way to pay. */
  submit: (way: Way | undefined) => Promise<void>;
};

/** Apple closes its sheet 30 seconds after the customer approves. */
const SHEET_WAITS_FOR = 25 * SECOND;

const resolver = zodResolver(cardSchema(serverNow));
const defaultValues = { number: '', expiry: '', cvc: '', name: '' };

/** Turns the chosen way into a token where it needs one, and sends the payment. */
export function usePayer({ amount, cart, groupId }: Purchase, config: PaymentConfig): Payer {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { name } = useI18n();
  const me = useMe();
  const branch = useBranch().data;
  const form = useForm({ resolver, defaultValues });
  const [saveCard, setSaveCard] = useState(false);
  const [step, setStep] = useState<Step>();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const submitting = useRef(false);

  function clearFailure(): void {
    setFailure(undefined);
    dispatch(outcomeSeen());
  }

  function requestFor(payment: Pay): PayRequest {
    if (groupId) return { groupId, expectedTotal: amount, payment };
    return cart ? { cart, expectedTotal: amount, payment } : { amount, payment };
  }

  function send(payment: Pay): Promise<void> {
    if (amount > 0) {
      dispatch(settingsChanged({ lastPaymentMethod: payment.method }));
      dispatch(cardUsed(payment.savedCardId ?? null));
    }
    return pay(me.id, requestFor(payment));
  }

  async function payByNewCard(card: CheckedCard): Promise<unknown> {
    const { id, usable, verificationUrl: url } = await tokeniseCard(config, card, saveCard);
    // Someone who went back while the card was on its way no longer means to pay.
    if (!navigation.isFocused()) return;
    if (!usable) return setFailure('card_not_verified');
    const payment = { method: methodOfBrand(brandOf(card.number)), token: id, saveCard };
    if (url) {
      const check = new Promise<string | null>((answer) => setStep({ kind: 'verification', url, answer }));
      const address = await whileVerifying(me.id, requestFor(payment), check);
      setStep(undefined);
      if (!address) return setFailure('challenge_cancelled');
      // Only a hint, for the wording: our server checks the token itself.
      if (/[?&]status=inactive/.test(address)) return setFailure('card_not_verified');
    }
    return send(payment);
  }

  async function payByApplePay(): Promise<unknown> {
    function charge(token: unknown): Promise<boolean> {
      void send({ method: 'applepay', token });
      return succeedsWithin(SHEET_WAITS_FOR);
    }
    if (branch?.demo) {
      const token = await new Promise<object | null>((answer) =>
        setStep({ kind: 'simulatedSheet', amount, answer }),
      );
      setStep(undefined);
      return token && charge(token);
    }
    const merchant = branch ? name(branch) : '';
    return applePay
      .show({
        merchant,
        halalas: amount,
        charge,
        validateMerchant: (url) => validateMerchant(config, branch?.nameEn ?? '', url),
      })
      .catch(() => setFailure('apple_pay_failed'));
  }

  function payBy(way: Way | undefined): Promise<unknown> {
    if (amount === 0 || !way) return send({ method: 'balance' });
    if (isNewCard(way)) return form.handleSubmit(payByNewCard)();
    return way.method === 'applepay'
      ? payByApplePay()
      : send({ method: way.method, savedCardId: way.card?.id });
  }

  async function submit(way: Way | undefined): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    setBusy(true);
    clearFailure();
    await payBy(way).catch(setFailure);
    submitting.current = false;
    setBusy(false);
  }

  return {
    form,
    saveCard,
    setSaveCard,
    step,
    busy,
    failure: failure ?? attempt?.failure,
    clearFailure,
    submit,
  };
}
