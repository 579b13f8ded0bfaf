// Expo inlines this variable when it builds the bundle.
const configuredUrl = process.env.EXPO_PUBLIC_API_URL;

export const server = {
  // Without an HTTPS address every request fails, so no token travels in clear text.
  baseUrl: configuredUrl?.startsWith("https://") ? configuredUrl : undefined,
  adapter: undefined,
};
