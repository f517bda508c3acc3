import { MathJaxMhchemFontExtension } from "@mathjax/mathjax-mhchem-font-extension/js/svg.js";
import { MathJaxNewcmFont } from "@mathjax/mathjax-newcm-font/js/svg.js";
import type { LiteElement } from "@mathjax/src/js/adaptors/lite/Element.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { RegisterHTMLHandler } from "@mathjax/src/js/handlers/html.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js";
import "@mathjax/src/js/input/tex/cancel/CancelConfiguration.js";
import "@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js";
import "@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js";
import "@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js";
import "@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js";
import { mathjax } from "@mathjax/src/js/mathjax.js";
import { SVG } from "@mathjax/src/js/output/svg.js";
import "@mathjax/src/js/util/asyncLoad/esm.js";
import { drawingOf } from "@/server/formulas/pieces";
import { prepareTex } from "@/server/formulas/prepare-tex";
import type { Drawing, Formula } from "@/shared/formulas/routes";

RegisterHTMLHandler(liteAdaptor());
const output = new SVG({
  fontData: MathJaxNewcmFont,
  fontCache: "none",
  linebreaks: { inline: true },
});
output.addExtension(MathJaxMhchemFontExtension);

const document = mathjax.document("", {
  OutputJax: output,
  InputJax: new TeX({
    // None of these can define a macro, load a file or make a link.
    packages: [
      "base",
      "ams",
      "boldsymbol",
      "cancel",
      "configmacros",
      "gensymb",
      "mhchem",
      "textmacros",
    ],
    macros: {
      cosec: "\\operatorname{cosec}",
      arccot: "\\operatorname{arccot}",
      // The theme colours a formula, so that it reads in light and dark.
      color: ["", 1],
      textcolor: ["{#2}", 2],
    },
    formatError(_jax: unknown, error: unknown) {
      throw error;
    },
  }),
});

/** Null for a formula that is broken, too large, or uses a sign that the font lacks. */
export default async function typeset(
  formula: Formula,
): Promise<Drawing | null> {
  const tex = prepareTex(formula.tex);
  if (tex === null) return null;
  try {
    // Only inline mode offers places to break, and a phone needs them in blocks too.
    const container = await document.convertPromise(
      formula.display ? `\\displaystyle ${tex}` : tex,
      { display: false },
    );
    return drawingOf(container as LiteElement);
  } catch {
    return null;
  }
}
