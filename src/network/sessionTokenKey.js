/** The `services.secureStorage` key of the session token. */
export const SESSION_TOKEN_KEY = "sessionToken";
