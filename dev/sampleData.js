// Phone numbers are from the ranges that Arcep and Ofcom reserve for fiction.

export const POSITIONS = {
  lyon: { lat: 45.76404, lon: 4.83566, accuracyM: 12, source: "gps" },
  tokyo: { lat: 35.68124, lon: 139.76713, accuracyM: 8, source: "gps" },
  newYork: { lat: 40.758, lon: -73.9855, accuracyM: 25, source: "gps" },
  rio: { lat: -22.95192, lon: -43.21049, accuracyM: 18, source: "gps" },
  vienna: { lat: 48.20849, lon: 16.37208, accuracyM: 900, source: "network" },
  atlantic: { lat: 35, lon: -40, accuracyM: 30, source: "gps" },
};

/** Returns a stored contact whose channels follow its `phone` and `email`. */
export function createContact({ name, phone = null, email = null, ...fields }) {
  return {
    id: name.toLowerCase().replaceAll(" ", "-"),
    name,
    phone,
    email,
    viaSms: phone !== null,
    viaEmail: email !== null,
    sirenTrigger: false,
    createdAt: "2026-01-05T09:00:00.000Z",
    ...fields,
  };
}

export const CONTACTS = {
  smsOnly: createContact({ name: "Camille Martin", phone: "+33639980001" }),
  smsAndEmail: createContact({
    name: "Sam Okafor",
    phone: "+33639980002",
    email: "sam@example.com",
  }),
  emailOnly: createContact({ name: "Noor Haddad", email: "noor@example.com" }),
  withSiren: createContact({
    name: "Jo Tanaka",
    phone: "+33639980003",
    sirenTrigger: true,
  }),
};

export const PHONE_BOOK_ENTRIES = {
  oneNumber: {
    name: "Léa Bernard",
    phones: [{ label: "mobile", value: "06 39 98 00 04" }],
    emails: [],
  },
  severalNumbers: {
    name: "Robin Clarke",
    phones: [
      { label: "mobile", value: "06 39 98 00 05" },
      { label: "work", value: "+44 20 7946 0123" },
    ],
    emails: [
      { label: "home", value: "robin@example.com" },
      { label: "work", value: "r.clarke@example.org" },
    ],
  },
  nameOnly: { name: "Max Weber", phones: [], emails: [] },
};

export const PRODUCTS = [
  { id: "tip_small", title: "Small tip", price: "€1.99" },
  { id: "tip_medium", title: "Medium tip", price: "€4.99" },
  { id: "tip_large", title: "Large tip", price: "€9.99" },
];
