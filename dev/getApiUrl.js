const API_PORT = 8000;

export function getApiUrl(bundlerHostname) {
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHostname}:${API_PORT}`
  );
}
