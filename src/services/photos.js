import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";

const JPEG_QUALITY = 0.8;
const JPEG_MIME_TYPE = "image/jpeg";

// Callers store file names, because iOS moves the document directory on an app update.
const getFile = (fileName) => new File(Paths.document, fileName);

async function writeResizedFile({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri).resize({ width, height });
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  return new File(result.uri);
}

export const photos = {
  async save(photo) {
    const resizedFile = await writeResizedFile(photo);
    const fileName = resizedFile.name;
    // The system may empty the cache directory while the photo waits for a connection.
    await resizedFile.move(getFile(fileName));
    return fileName;
  },

  getUri: (fileName) => getFile(fileName).uri,

  // React Native's XMLHttpRequest streams a FormData value of this shape from disk.
  async createUploadPart(fileName) {
    const file = getFile(fileName);
    // The upload itself would report a missing file as a network failure.
    if (!file.exists) throw new Error(`Photo file ${fileName} does not exist.`);
    return { uri: file.uri, name: fileName, type: JPEG_MIME_TYPE };
  },

  share: (fileName) =>
    shareAsync(getFile(fileName).uri, {
      mimeType: JPEG_MIME_TYPE,
      UTI: "public.jpeg",
    }),

  async remove(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
