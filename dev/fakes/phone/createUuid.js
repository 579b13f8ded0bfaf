/** A version 4 UUID. `crypto.randomUUID` is absent from pages served over plain HTTP. */
export function createUuid() {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
