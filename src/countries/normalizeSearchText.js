/** Reduces a name or query to lower-case words without accents or punctuation. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/\b([a-z])\./g, "$1")
    .replace(/['’]s\b/g, "s")
    .replace(/&/g, " and ")
    .replace(/[\s.,!?"“”()'`´‘’ʻʼ\-‐–]+/g, " ")
    .replace(/\bst(e?)\b/g, "saint$1")
    .trim();
}
