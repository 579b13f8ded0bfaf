import { createContext } from "react";

/** The entry of `theme.gradients` behind the current subtree, or null. */
export const GradientContext = createContext(null);
