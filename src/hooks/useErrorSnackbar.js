import { useSnackbar } from "~/components";
import { logError } from "~/runtime/logError";

/** Returns a rejection handler that logs its error and shows `message`. */
export function useErrorSnackbar(message) {
  const { showSnackbar } = useSnackbar();
  return function reportError(error) {
    logError(error);
    showSnackbar({ message });
  };
}
