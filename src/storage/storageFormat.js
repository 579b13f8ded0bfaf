import { parse } from "valibot";

const FORMAT_VERSION = 1;

export const ENTRY_KEY_PREFIX = "outbox/";
export const QUARANTINE_KEY_PREFIX = "unreadable/";

export function encodeValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns the stored data. Throws if `text` is not a `schema` value in a known format version. */
export function decodeValue(text, schema) {
  const { version, data } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Unsupported format version ${version}; expected ${FORMAT_VERSION}`,
    );
  }
  return parse(schema, data);
}
