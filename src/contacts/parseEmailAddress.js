import { normalizeInput } from "./normalizeInput";

const MAX_ADDRESS_LENGTH = 254;

// A subset of what Django's EmailValidator accepts on the server, so that a typo
// is reported in the form and not during an alert.
const ATOM = /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+$/;
const DOMAIN_LABEL = /^(?!-)[\p{L}\p{M}0-9-]{1,63}$/u;
const TOP_LEVEL_LABEL = /^([\p{L}\p{M}]{2,63}|xn--[a-z0-9]{1,59})$/u;
// "Maya Lee <maya@example.com>", as mail apps copy it.
const NAMED_ADDRESS = /^[^<>@]*<([^<>]*)>[,;]?$/;
const SUPPLEMENTARY_CHARACTER = /[\u{10000}-\u{10ffff}]/u;

function isValidDomain(domain) {
  const labels = domain.split(".");
  return (
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL.test(label) && !label.endsWith("-")) &&
    TOP_LEVEL_LABEL.test(labels[labels.length - 1]) &&
    !SUPPLEMENTARY_CHARACTER.test(domain)
  );
}

/** Returns the lower-case address in `text`, or null unless it holds exactly one valid address. */
export function parseEmailAddress(text) {
  const address = normalizeInput(text)
    .toLowerCase()
    .replace(NAMED_ADDRESS, "$1")
    .replace(/^mailto:/, "")
    .replace(/[,;]$/, "")
    .replace(/’/g, "'");
  const parts = address.split("@");
  if (parts.length !== 2 || address.length > MAX_ADDRESS_LENGTH) {
    return null;
  }
  const [localPart, domain] = parts;
  const isValid =
    localPart.split(".").every((atom) => ATOM.test(atom)) &&
    isValidDomain(domain);
  return isValid ? address : null;
}
