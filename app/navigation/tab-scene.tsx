// A phone's navigator takes the other tabs off the screen itself.
export { Fragment as TabScene } from "react";
