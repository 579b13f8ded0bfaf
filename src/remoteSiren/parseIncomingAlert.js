import { createMapLink } from "~/location/mapLink";

const COORDINATES_PATTERN =
  /maps\.google\.com\/\?q=(-?\d{1,2}\.\d+),(-?\d{1,3}\.\d+)/;
const PHONE_PATTERN = /^\+?[\d ()-]{3,}$/;

// The link is rebuilt from its coordinates, so a sender cannot make "Open map" open another URL.
function findMapLink(text) {
  const match = COORDINATES_PATTERN.exec(text);
  return (
    match && createMapLink({ lat: Number(match[1]), lon: Number(match[2]) })
  );
}

/**
 * Returns the text without `keyword`, and the targets of Call and Open map. `callbackPhone` is
 * null for a withheld or alphanumeric sender, and `mapLink` for a text without coordinates.
 */
export function parseIncomingAlert({ senderPhone, text }, keyword) {
  return {
    body: text.replaceAll(keyword, "").trim(),
    callbackPhone: PHONE_PATTERN.test(senderPhone ?? "") ? senderPhone : null,
    mapLink: findMapLink(text),
  };
}
