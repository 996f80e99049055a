import { useState } from 'react';
import { useAppSelector } from '../../../store';

export type Rise = { from: number; accept: () => void };

/** Notices a total that goes up on the screen by anyone's doing but the customer's, until they accept it. */
export function useRise(amount: number): Rise | undefined {
  const choices = useAppSelector((state) => state.cart);
  const [seen, setSeen] = useState({ choices, amount });
  const accept = (): void => setSeen({ choices, amount });
  if (choices === seen.choices && amount > seen.amount) return { from: seen.amount, accept };
  if (choices !== seen.choices || amount < seen.amount) accept();
  return undefined;
}
