export { typeset as default } from "@/server/formulas/typeset";
