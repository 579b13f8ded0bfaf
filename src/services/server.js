export const server = {
  // Expo inlines this variable. plugins/withApiUrlCheck.js requires HTTPS in a production bundle.
  baseUrl: process.env.EXPO_PUBLIC_API_URL,
  adapter: undefined,
};
