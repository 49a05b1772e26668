import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { useLeaveWarning } from './use-leave-warning';

const CountUnsaved = createContext<(change: (count: number) => number) => void>(() => {});

/** Tells the guard around the tabs that this one holds something typed and not saved. */
export function useUnsaved(isUnsaved: boolean) {
  const countUnsaved = use(CountUnsaved);
  useEffect(() => {
    if (!isUnsaved) return;
    countUnsaved((count) => count + 1);
    return () => countUnsaved((count) => count - 1);
  }, [isUnsaved, countUnsaved]);
}

/** Asks once before the screen is left, however many of its tabs have unsaved input. */
export function UnsavedGuard({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const [unsavedCount, countUnsaved] = useState(0);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsavedCount > 0, ({ data }) => setLeaving(data.action));
  useLeaveWarning(unsavedCount > 0);

  return (
    <CountUnsaved value={countUnsaved}>
      {children}
      {leaving && (
        <DiscardDialog
          onKeep={() => setLeaving(undefined)}
          onDiscard={() => {
            setLeaving(undefined);
            navigation.dispatch(leaving);
          }}
        />
      )}
    </CountUnsaved>
  );
}
