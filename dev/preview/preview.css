body {
  margin: 0;
}

body[data-platform="android"] {
  --inset-top: 28px;
  --inset-bottom: 16px;
  --cutout-width: 12px;
  --cutout-height: 12px;
}

body[data-platform="ios"] {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --cutout-width: 104px;
  --cutout-height: 28px;
}

/* A page cannot set env(safe-area-inset-*), so the element that measures them is padded. */
body[data-platform] > div[style*="safe-area-inset-top"] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
  transition: none !important;
}

/* The camera cutout and the home indicator. */
body[data-platform]::before,
body[data-platform]::after {
  content: "";
  position: fixed;
  left: 50%;
  z-index: 10000;
  border-radius: 20px;
  transform: translateX(-50%);
  pointer-events: none;
}

body[data-platform]::before {
  top: calc((var(--inset-top) - var(--cutout-height)) / 2);
  width: var(--cutout-width);
  height: var(--cutout-height);
  background: #000;
}

body[data-platform]::after {
  bottom: 6px;
  width: 112px;
  height: 4px;
  background: #8c96a3;
}
