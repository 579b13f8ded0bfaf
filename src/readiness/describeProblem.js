import { formatDate } from "~/i18n/formatTime";

const TONES = { critical: "error", warning: "warning", advice: "info" };

const formatValues = (values, language) => ({
  ...values,
  date: values?.date && formatDate(values.date, language),
});

/**
 * Describes a problem in the user's words. A title has a "_critical" wording where its
 * consequence depends on the severity.
 *
 * @returns {{ tone: string, title: string, message: string }}
 */
export function describeProblem({ name, severity, values }, i18n) {
  const options = { ...formatValues(values, i18n.language), context: severity };
  return {
    tone: TONES[severity],
    title: i18n.t(`readiness:problems.${name}.title`, options),
    message: i18n.t(`readiness:problems.${name}.message`, options),
  };
}

export function describePassedCheck({ name, values }, i18n) {
  return i18n.t(
    `readiness:passed.${name}`,
    formatValues(values, i18n.language),
  );
}
