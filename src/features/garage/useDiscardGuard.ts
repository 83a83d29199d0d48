import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface DiscardGuard {
  setDirty: (dirty: boolean) => void;
  /** Leaves without asking, as after a save. */
  leave: () => void;
  asking: boolean;
  discard: () => void;
  keepEditing: () => void;
}

/** Holds back any way off the screen while a form has unsaved changes. */
export function useDiscardGuard(): DiscardGuard {
  const navigation = useNavigation();
  const [dirty, setDirty] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !leaving, ({ data }) => setHeldAction(data.action));
  // After the render that lifts the guard.
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);

  return {
    setDirty,
    leave: () => setLeaving(true),
    asking: heldAction !== null,
    discard: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    keepEditing: () => setHeldAction(null),
  };
}
