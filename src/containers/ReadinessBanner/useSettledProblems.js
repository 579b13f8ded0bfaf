import { useEffect, useState } from "react";

const TRIGGER_START_TIMEOUT_MS = 3000;

/**
 * Returns `problems`, without the transient ones until they have lasted
 * `TRIGGER_START_TIMEOUT_MS`. A trigger reads as stopped while it starts: at launch, on
 * foreground, and after its setting or permission changes.
 */
export function useSettledProblems(problems) {
  const hasTransientProblem = problems.some(({ isTransient }) => isTransient);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!hasTransientProblem) return undefined;
    const timer = setTimeout(
      () => setHasTimedOut(true),
      TRIGGER_START_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [hasTransientProblem]);

  return problems.filter(({ isTransient }) => hasTimedOut || !isTransient);
}
