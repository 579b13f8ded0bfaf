import { useFocusEffect } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useCallback, useMemo, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";

const AUTOSAVE_DELAY_MS = 300;

/**
 * Writes to the settings store after a pause in typing, so that a keystroke never pays for
 * serialising and measuring a long message. Leaving the screen or the app writes at once.
 *
 * @returns {{ isPending: boolean, scheduleSave: (changes: object) => void }}
 *   A later `scheduleSave` replaces the pending `changes`.
 */
export function useAutosave() {
  const { services, stores } = useRuntime();
  const [isPending, setIsPending] = useState(false);
  const saveChanges = useMemo(
    () =>
      debounce((changes) => {
        stores.settings.setState(changes);
        setIsPending(false);
      }, AUTOSAVE_DELAY_MS),
    [stores],
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = services.lifecycle.onChange(saveChanges.flush);
      return () => {
        unsubscribe();
        saveChanges.flush();
      };
    }, [services, saveChanges]),
  );

  function scheduleSave(changes) {
    setIsPending(true);
    saveChanges(changes);
  }

  return { isPending, scheduleSave };
}
