import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { picturesShown } from '../device/pictures';
import { useMenu } from './menu';

/** Long enough for the first rows to be painted and their pictures asked for. */
const HEAD_START = 200;

let passed = Platform.OS !== 'web';

/** Turns true once the menu is showing, with its pictures. On the web, the rest of the app is fetched only then. */
export function useAfterFirstScreen(): boolean {
  const { isPending } = useMenu();
  const [after, setAfter] = useState(passed);
  useEffect(() => {
    if (isPending || after) return;
    const timer = setTimeout(async () => {
      await picturesShown();
      passed = true;
      setAfter(true);
    }, HEAD_START);
    return () => clearTimeout(timer);
  }, [isPending, after]);
  return after;
}
