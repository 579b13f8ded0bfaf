/**
 * Fails a production bundle that has no HTTPS server address. Expo sets NODE_ENV to
 * "production" for `expo export` and for the bundling step of a release build.
 */
module.exports = function withApiUrlCheck(config) {
  const { EXPO_PUBLIC_API_URL: apiUrl, NODE_ENV: nodeEnv } = process.env;
  if (nodeEnv === "production" && !isHttpsUrl(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a production build; received ${JSON.stringify(apiUrl)}.`,
    );
  }
  return config;
};

function isHttpsUrl(text) {
  return URL.canParse(text) && new URL(text).protocol === "https:";
}
