import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

interface DiscardGuard {
  /** The props of a `DiscardSheet`. */
  sheet: { visible: boolean; onDiscard(): void; onKeep(): void };
  /** Goes back without asking. */
  leaveSaved(): void;
}

/** Asks before a screen is left with unsaved changes. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else setLeaving(action);
  });

  return {
    sheet: {
      visible: leaving !== undefined,
      onKeep: () => setLeaving(undefined),
      onDiscard() {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      },
    },
    leaveSaved() {
      isSaved.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
