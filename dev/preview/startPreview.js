import "./preview.css";

/** A wide window shows the control panel, and this same page again in a phone-sized iframe. */
export function startPreview() {
  const wideWindow = window.matchMedia("(min-width: 700px)");
  wideWindow.addEventListener("change", () => window.location.reload());
  if (wideWindow.matches) {
    require("./panel/startPanel").startPanel();
  } else {
    require("./startApp").startApp();
  }
}
