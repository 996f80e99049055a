import { isCardMethod, type PaymentConfig, type SavedCard } from '@burger/domain';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { deleteCard, fetchCards, fetchPaymentConfig } from '../api/payments';
import { applePay } from '../device/applePay';
import { persistedForAll, queryClient, type Mutation } from './client';

const cardsKey = ['cards'];

export function usePaymentConfig(): UseQueryResult<PaymentConfig> {
  return useQuery({ queryKey: ['payment-config'], queryFn: fetchPaymentConfig, ...persistedForAll });
}

/** Undefined until the server has said. */
export const useTakesCards = (): boolean | undefined => usePaymentConfig().data?.methods.some(isCardMethod);

export function useHasApplePay(): UseQueryResult<boolean> {
  return useQuery({ queryKey: ['apple-pay'], queryFn: applePay.isAvailable });
}

export function useSavedCards(): UseQueryResult<SavedCard[]> {
  return useQuery({ queryKey: cardsKey, queryFn: fetchCards });
}

export function useDeleteCard(): Mutation<string> {
  return useMutation({
    mutationFn: deleteCard,
    onSettled: () => queryClient.invalidateQueries({ queryKey: cardsKey }),
  });
}
