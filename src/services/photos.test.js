import { ImageManipulator } from "expo-image-manipulator";

import { photos } from "./photos";

const PHOTO = { uri: "file:///cache/capture.jpg", width: 1200, height: 1600 };

const mockFileUris = new Set();

jest.mock("expo-sharing", () => ({}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents" },
  File: class {
    constructor(...segments) {
      this.uri = segments.join("/");
      this.name = this.uri.split("/").at(-1);
      this.exists = mockFileUris.has(this.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) throw new Error("No such file.");
    }
    async move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  },
}));

function mockManipulator() {
  const image = {
    release: jest.fn(),
    async saveAsync() {
      mockFileUris.add("file:///cache/resized.jpg");
      return { uri: "file:///cache/resized.jpg" };
    },
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => mockFileUris.clear());

it("resizes the photo to the given size", async () => {
  const context = mockManipulator();

  await photos.save(PHOTO);

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

it("moves the resized photo out of the cache directory", async () => {
  mockManipulator();

  const fileName = await photos.save(PHOTO);

  expect([...mockFileUris]).toEqual([`file:///documents/${fileName}`]);
});

it("describes a file as a React Native upload part", async () => {
  mockFileUris.add("file:///documents/photo.jpg");

  await expect(photos.createUploadPart("photo.jpg")).resolves.toEqual({
    uri: "file:///documents/photo.jpg",
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

it("refuses to upload a missing file", async () => {
  await expect(photos.createUploadPart("photo.jpg")).rejects.toThrow(
    "photo.jpg does not exist",
  );
});

it("removes a missing file without an error", async () => {
  await expect(photos.remove("photo.jpg")).resolves.toBeUndefined();
});
