function loadServer(url) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = url;
  return require("./server").server;
}

afterAll(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it("uses an HTTPS address", () => {
  expect(loadServer("https://api.example.com").baseUrl).toBe(
    "https://api.example.com",
  );
});

it("refuses a clear-text address", () => {
  expect(loadServer("http://api.example.com").baseUrl).toBeUndefined();
});
