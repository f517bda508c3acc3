import { useLayoutEffect, type ReactNode } from "react";
import { colorVariables, palettes, type Scheme } from "@/constants/theme";
import { useFormat } from "@/hooks/ui/use-format";

/** Set on the document, because sheets are drawn outside the app's root element. */
export function ThemeVariables({
  scheme,
  children,
}: {
  scheme: Scheme;
  children: ReactNode;
}): ReactNode {
  const { language } = useFormat();
  useLayoutEffect(() => {
    const root = document.documentElement;
    for (const [name, value] of Object.entries(colorVariables(scheme)))
      root.style.setProperty(name, value);
    root.style.colorScheme = scheme;
    root.style.backgroundColor = palettes[scheme].background;
    root.lang = language;
  }, [scheme, language]);
  return children;
}
