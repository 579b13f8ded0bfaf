import { Contact, ContactField } from "expo-contacts";
import { presentContactPickerAsync } from "expo-contacts/legacy";
import { File } from "expo-file-system";

import { isAndroid } from "./wayflareAndroid";

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
];

function convertToLabelledValues(entries, valueKey) {
  return (entries ?? [])
    .filter((entry) => entry[valueKey])
    .map((entry) => ({ label: entry.label ?? "", value: entry[valueKey] }));
}

async function pickAndroidContact() {
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const { fullName, phones, emails } = await contact.getDetails(FIELDS);
  return {
    name: fullName ?? "",
    phones: convertToLabelledValues(phones, "number"),
    emails: convertToLabelledValues(emails, "address"),
  };
}

// Contact.presentPicker returns only an id, which limited access on iOS 18 cannot read unless the
// user has shared that contact. This picker returns the details itself, except the full name.
async function pickIosContact() {
  const contact = await presentContactPickerAsync();
  if (!contact) return null;
  // The picker copies the contact's pictures to the app's cache.
  for (const picture of [contact.image, contact.rawImage]) {
    if (picture?.uri) new File(picture.uri).delete();
  }
  const { firstName, lastName, company, phoneNumbers, emails } = contact;
  return {
    name: [firstName, lastName].filter(Boolean).join(" ") || (company ?? ""),
    phones: convertToLabelledValues(phoneNumbers, "number"),
    emails: convertToLabelledValues(emails, "email"),
  };
}

export const phoneBook = {
  pickContact: isAndroid ? pickAndroidContact : pickIosContact,
};
