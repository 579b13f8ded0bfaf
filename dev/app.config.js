const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
} = require("../app.config");

// Only JavaScript is served from here; native builds use the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["android", "ios", "web"],
  web: { favicon: "../src/assets/images/icon.png" },
};
