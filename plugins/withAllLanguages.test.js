const withAllLanguages = require("./withAllLanguages");

async function applyPlugin(contents) {
  const { modResults } = await withAllLanguages({}).mods.android.appBuildGradle(
    { modRequest: {}, modResults: { contents } },
  );
  return modResults.contents;
}

it("disables the language split of an app bundle", async () => {
  await expect(applyPlugin("android {}\n")).resolves.toBe(
    "android {}\n\nandroid.bundle.language.enableSplit = false\n",
  );
});

it("changes nothing in a second prebuild", async () => {
  const contents = await applyPlugin("android {}\n");

  await expect(applyPlugin(contents)).resolves.toBe(contents);
});
