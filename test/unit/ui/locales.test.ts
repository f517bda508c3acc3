import { expect, test } from "vitest";
import * as en from "@/locales/en";
import * as tr from "@/locales/tr";

/** Each key with the values that its text takes. Plural forms count as one key. */
function outline(texts, path = "", found = {}) {
  for (const [name, value] of Object.entries(texts)) {
    const key = path + name.replace(/_(zero|one|other)$/, "");
    if (typeof value === "object") outline(value, `${key}.`, found);
    else
      found[key] = new Set([
        ...(found[key] ?? []),
        ...(value.match(/{{\w+/g) ?? []),
      ]);
  }
  return found;
}

test.each(Object.keys(en))(
  "Turkish and English have the same %s texts",
  (feature) => {
    expect(outline(tr[feature])).toEqual(outline(en[feature]));
  },
);
