// Each branch is required on demand: device modules throw in a browser, and the reverse.
if (process.env.EXPO_OS === "web") {
  require("./preview/startPreview").startPreview();
} else {
  require("./startOnDevice").startOnDevice();
}
