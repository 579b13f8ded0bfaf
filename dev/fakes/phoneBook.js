export function createFakePhoneBook(phone) {
  return {
    pickContact() {
      const { permissions, phoneBookEntry } = phone.getState();
      if (phoneBookEntry && permissions.contacts !== "granted") {
        throw new Error("The contacts permission is not granted.");
      }
      return phoneBookEntry;
    },
  };
}
