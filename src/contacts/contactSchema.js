import * as v from "valibot";

import {
  findDuplicate,
  isContactListFull,
  MAX_CONTACT_COUNT,
} from "./contactList";
import { formatPhoneNumber, getPhoneRegion } from "./formatPhoneNumber";
import { isBlank } from "./normalizeInput";
import { parseEmailAddress } from "./parseEmailAddress";
import { getPhoneErrorKey, parsePhoneNumber } from "./parsePhoneNumber";
import { getNameLengthError, normalizeName } from "./personName";

/**
 * Returns the form values for `contact`, or for a new contact when it is undefined.
 * A channel without a destination starts enabled, so entering one is enough.
 */
export function createFormValues(contact, homeRegion) {
  const { name = "", phone = null, email = null } = contact ?? {};
  return {
    name,
    phone: phone ? formatPhoneNumber(phone) : "",
    regionCode: (phone && getPhoneRegion(phone)) ?? homeRegion,
    email: email ?? "",
    viaSms: phone ? contact.viaSms : true,
    viaEmail: email ? contact.viaEmail : true,
    sirenTrigger: contact?.sirenTrigger ?? false,
  };
}

function convertToContactFields(values) {
  const phone = parsePhoneNumber(values.phone, values.regionCode);
  const email = parseEmailAddress(values.email);
  const viaSms = values.viaSms && phone !== null;
  return {
    name: normalizeName(values.name),
    phone,
    email,
    viaSms,
    viaEmail: values.viaEmail && email !== null,
    sirenTrigger: values.sirenTrigger && viaSms,
  };
}

function getNameError(name, t) {
  return isBlank(name)
    ? t("contacts:errors.nameRequired")
    : getNameLengthError(name, t);
}

function getChannelErrors(values, fields, t) {
  const errors = {};
  if (!isBlank(values.phone) && fields.phone === null) {
    errors.phone = t(
      `contacts:errors.${getPhoneErrorKey(values.phone, values.regionCode)}`,
    );
  }
  if (!isBlank(values.email) && fields.email === null) {
    errors.email = t("contacts:errors.emailInvalid");
  }
  if (errors.phone || errors.email || fields.viaSms || fields.viaEmail) {
    return errors;
  }
  return fields.phone || fields.email
    ? { viaSms: t("contacts:errors.channelRequired") }
    : { phone: t("contacts:errors.destinationRequired") };
}

function getListErrors(contacts, candidate, t) {
  if (candidate.id === undefined && isContactListFull(contacts)) {
    return { name: t("contacts:errors.full", { max: MAX_CONTACT_COUNT }) };
  }
  const duplicate = findDuplicate(contacts, candidate);
  if (!duplicate) {
    return {};
  }
  const { field, contact } = duplicate;
  return {
    [field]: t(`contacts:errors.duplicate.${field}`, { name: contact.name }),
  };
}

/**
 * Creates the schema that turns form values into the fields of a contact.
 *
 * @param {object} options
 * @param {object[]} options.contacts The stored contacts.
 * @param {string} [options.contactId] The contact being edited.
 * @param {Function} options.t Translates the issue messages.
 */
export function createContactSchema({ contacts, contactId, t }) {
  return v.pipe(
    v.object({
      name: v.string(),
      phone: v.string(),
      regionCode: v.nullable(v.string()),
      email: v.string(),
      viaSms: v.boolean(),
      viaEmail: v.boolean(),
      sirenTrigger: v.boolean(),
    }),
    v.rawTransform(({ dataset: { value: values }, addIssue }) => {
      const fields = convertToContactFields(values);
      const errors = {
        name: getNameError(fields.name, t),
        ...getChannelErrors(values, fields, t),
        ...getListErrors(contacts, { ...fields, id: contactId }, t),
      };
      for (const [key, message] of Object.entries(errors)) {
        if (!message) continue;
        addIssue({
          message,
          path: [
            {
              type: "object",
              origin: "value",
              input: values,
              key,
              value: values[key],
            },
          ],
        });
      }
      return fields;
    }),
  );
}
