import { createDraft, deduplicateEntry } from "./phoneBookEntry";

const createOptions = (...values) =>
  values.map((value) => ({ label: "home", value }));

describe("deduplicateEntry", () => {
  it("keeps the first spelling of each number and address", () => {
    const entry = {
      name: "Maya",
      phones: createOptions("06 12 34 56 78", "+33612345678", "3631", "3646"),
      emails: createOptions("Maya@example.com", "maya@example.com"),
    };

    expect(deduplicateEntry(entry, "FR")).toEqual({
      name: "Maya",
      phones: createOptions("06 12 34 56 78", "3631", "3646"),
      emails: createOptions("Maya@example.com"),
    });
  });
});

describe("createDraft", () => {
  it("leaves the fields empty that the entry lacks", () => {
    expect(createDraft({ name: "Maya", phones: [], emails: [] })).toEqual({
      name: "Maya",
      phone: "",
      email: "",
    });
  });
});
