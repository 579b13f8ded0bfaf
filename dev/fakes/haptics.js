export function createFakeHaptics(phone) {
  return { vibrate: (pattern) => phone.addRecord("vibrations", pattern) };
}
