import * as v from "valibot";

import { parseEmailAddress } from "~/contacts/parseEmailAddress";

const CODE_DIGIT_COUNT = 6;

/** Returns the digits of `text` if there are exactly six, otherwise null. The server reads digits of any script. */
export function parseSignInCode(text) {
  const digits = text.normalize("NFKC").match(/\p{Nd}/gu) ?? [];
  return digits.length === CODE_DIGIT_COUNT ? digits.join("") : null;
}

// Messages are keys in the `account` namespace.
export const emailFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.transform(parseEmailAddress),
    v.string("errors.invalidEmail"),
  ),
});

export const codeFormSchema = v.object({
  code: v.pipe(
    v.string(),
    v.transform(parseSignInCode),
    v.string("errors.incompleteCode"),
  ),
});
