import { ProblemCard } from "~/containers/ProblemCard";
import { useReadiness } from "~/hooks/useReadiness";

// The plan itself explains the problems of the account and the contacts.
const PROBLEM_NAMES = [
  "smsPermission",
  "noSim",
  "notifications",
  "exactAlarms",
  "battery",
  "location",
  "locationService",
  "backgroundLocation",
  "writeFailure",
];

/** The readiness problems that would affect a missed check-in. */
export function CheckInProblems() {
  const readiness = useReadiness({ assumesCheckIn: true });
  if (!readiness) return null;
  return [...readiness.problems, ...readiness.advice]
    .filter(({ name }) => PROBLEM_NAMES.includes(name))
    .map((problem) => <ProblemCard key={problem.name} problem={problem} />);
}
