/** Joins class names; where two set the same thing, the later one wins. */
export { twMerge as classNames } from "tailwind-merge";
