import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useLeaveWarning } from '../device/leaveWarning';
import { DiscardQuestion } from './DiscardQuestion';

/** Leaves the screen once saved, and asks before unsaved work is left behind. */
export function ScreenExit({ unsaved, saved }: { unsaved: boolean; saved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved && !saved, ({ data }) => setLeaving(data.action));
  useLeaveWarning(unsaved && !saved);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);
  return (
    leaving && (
      <DiscardQuestion onDiscard={() => navigation.dispatch(leaving)} onKeep={() => setLeaving(undefined)} />
    )
  );
}
