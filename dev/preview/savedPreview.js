export const PREVIEW_STORAGE_KEY = "wayflare-preview";

export const UNDETERMINED_PERMISSIONS = {
  location: "undetermined",
  backgroundLocation: "undetermined",
  sendSms: "undetermined",
  receiveSms: "undetermined",
  notifications: "undetermined",
  camera: "undetermined",
  contacts: "undetermined",
};

const NEW_INSTALLATION = {
  /** "real" or "fake". */
  backend: "real",
  /** Replaces the real backend's default address. */
  apiUrl: null,
  apiSwitches: {},
  fontScale: 1,
  phoneState: {
    permissions: UNDETERMINED_PERMISSIONS,
    fixDelayMs: 800,
    smsReportDelayMs: 600,
  },
};

export function loadPreview() {
  const text = localStorage.getItem(PREVIEW_STORAGE_KEY);
  return { ...NEW_INSTALLATION, ...JSON.parse(text) };
}

export function savePreview(changes) {
  const text = JSON.stringify({ ...loadPreview(), ...changes });
  localStorage.setItem(PREVIEW_STORAGE_KEY, text);
}
