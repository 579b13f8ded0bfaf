import { Contact, ContactField } from "expo-contacts";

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

export const phoneBook = {
  async pickContact() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const { fullName, phones, emails } = await contact.getDetails(FIELDS);
    return {
      name: fullName ?? "",
      phones: convertToLabelledValues(phones, "number"),
      emails: convertToLabelledValues(emails, "address"),
    };
  },
};
