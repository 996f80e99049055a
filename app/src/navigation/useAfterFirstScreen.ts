import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useMenu } from '../queries/menu';

/** Long enough for the first rows to be painted and their pictures asked for. */
const HEAD_START = 300;

/** Turns true once the menu is showing. On the web, the rest of the app is fetched only then. */
export function useAfterFirstScreen(): boolean {
  const { isPending } = useMenu();
  const [after, setAfter] = useState(Platform.OS !== 'web');
  useEffect(() => {
    if (isPending || after) return;
    const timer = setTimeout(() => setAfter(true), HEAD_START);
    return () => clearTimeout(timer);
  }, [isPending, after]);
  return after;
}
