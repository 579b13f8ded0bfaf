import "./panel.css";

import { createRoot } from "react-dom/client";

import { Workbench } from "./Workbench";

export function startPanel() {
  createRoot(document.getElementById("root")).render(<Workbench />);
}
