/** Calls `onMissingKey("namespace:key")` whenever `i18n` finds neither a text nor a default for a key. */
export function watchMissingKeys(i18n, onMissingKey) {
  Object.assign(i18n.options, { saveMissing: true, saveMissingPlurals: false });
  i18n.on("missingKey", (_languages, namespace, key, result) => {
    if (result === key) onMissingKey(`${namespace}:${key}`);
  });
}
