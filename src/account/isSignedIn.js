/** True when the account store holds a session that the server has not revoked. */
export function isSignedIn({ email, isRevoked }) {
  return email !== null && !isRevoked;
}
