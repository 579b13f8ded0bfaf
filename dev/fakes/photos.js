const STORAGE_PREFIX = "wayflare-fake-photo:";

async function resizeInCanvas({ uri, width, height }) {
  const image = document.createElement("img");
  image.src = uri;
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  canvas.getContext("2d").drawImage(image, 0, 0, width, height);
  return canvas.toDataURL("image/jpeg", 0.8);
}

/**
 * Keeps photos as JPEG data URIs: resized and in localStorage in a browser,
 * unchanged and in memory elsewhere.
 */
export function createFakePhotos() {
  const isBrowser = typeof document !== "undefined";
  const records = isBrowser ? window.localStorage : {};
  const sharedFileNames = [];
  let hasSaveFailure = false;

  /** Returns `{ uri, width, height }`, or null for a missing file. */
  const getPhoto = (fileName) =>
    JSON.parse(records[STORAGE_PREFIX + fileName] ?? "null");

  return {
    async save(photo) {
      if (hasSaveFailure) throw new Error("No space left on device.");
      const uri = isBrowser ? await resizeInCanvas(photo) : photo.uri;
      const fileName = `${Math.random().toString(36).slice(2)}.jpg`;
      records[STORAGE_PREFIX + fileName] = JSON.stringify({ ...photo, uri });
      return fileName;
    },
    getUri: (fileName) => getPhoto(fileName)?.uri ?? `file:///${fileName}`,
    async createUploadPart(fileName) {
      const photo = getPhoto(fileName);
      if (!photo) throw new Error(`Photo file ${fileName} does not exist.`);
      const type = "image/jpeg";
      if (!isBrowser) return new Blob([photo.uri], { type });
      const blob = await (await fetch(photo.uri)).blob();
      return new File([blob], fileName, { type });
    },
    async share(fileName) {
      sharedFileNames.push(fileName);
    },
    async remove(fileName) {
      delete records[STORAGE_PREFIX + fileName];
    },

    getPhoto,
    sharedFileNames,
    getFileNames: () =>
      Object.keys(records)
        .filter((key) => key.startsWith(STORAGE_PREFIX))
        .map((key) => key.slice(STORAGE_PREFIX.length)),
    setSaveFailure(isEnabled) {
      hasSaveFailure = isEnabled;
    },
  };
}
