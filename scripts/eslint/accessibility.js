// eslint-plugin-react-native-a11y does not support ESLint 9.

/** Selects an element named by `namePattern` that has none of `props` and no spread. */
function createRequiredPropRule(namePattern, props) {
  const attribute = `JSXAttribute[name.name=/^(${props.join("|")})$/]`;
  return {
    selector: `JSXOpeningElement[name.name=/^(${namePattern})$/]:not(:has(> ${attribute})):not(:has(> JSXSpreadAttribute))`,
    message: `Screen readers need one of these props: ${props.join(", ")}.`,
  };
}

// The components in src/components take `label`.
const LABEL_PROPS = ["accessibilityLabel", "aria-label", "label"];
const HIDING_PROPS = ["accessible", "aria-hidden"];

module.exports = {
  restrictedSyntax: [
    createRequiredPropRule("Pressable|Touchable.+", [
      "accessibilityRole",
      "role",
      ...HIDING_PROPS,
    ]),
    createRequiredPropRule("IconButton|Slider", LABEL_PROPS),
    createRequiredPropRule("Image|Switch", [...LABEL_PROPS, ...HIDING_PROPS]),
    createRequiredPropRule("TextInput|Searchbar", LABEL_PROPS),
  ],
};
