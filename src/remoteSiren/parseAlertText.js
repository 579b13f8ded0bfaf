import { createMapLink } from "~/location/mapLink";

const COORDINATES_PATTERN =
  /maps\.google\.com\/\?q=(-?\d{1,2}\.\d+),(-?\d{1,3}\.\d+)/g;

// The link is rebuilt from its coordinates, so a sender cannot make "Open map" open another URL.
function findMapLink(text) {
  // The location line follows the sender's own text, which may contain another link.
  const match = [...text.matchAll(COORDINATES_PATTERN)].at(-1);
  if (!match) return null;
  return createMapLink({ lat: Number(match[1]), lon: Number(match[2]) });
}

/** Returns `text` without `keyword` as `body`, and its `mapLink`, or null without coordinates. */
export function parseAlertText(text, keyword) {
  return {
    // A valid keyword contains no regular expression syntax.
    body: text.replace(new RegExp(keyword, "gi"), "").trim(),
    mapLink: findMapLink(text),
  };
}
