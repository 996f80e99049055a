import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { createPassLink, fetchPassOffer } from '../api/stamps';

export const useIsPassOffered = (): boolean =>
  useQuery({ queryKey: ['pass'], queryFn: fetchPassOffer }).data?.available ?? false;

export const useOpenPass = (): UseMutationResult<unknown, Error, void> =>
  useMutation({ mutationFn: async () => openURL((await createPassLink()).url) });
