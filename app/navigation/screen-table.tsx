import type { PathConfig, RouteProp } from "@react-navigation/native";
import type { FlatNamespace, ParseKeys } from "i18next";
import type { ComponentType, ReactElement } from "react";
import { loadLater } from "@/components/ui/load-later";
import { LoadingScreen, ScreenBoundary } from "@/components/ui/screen-boundary";

type ParamList = Record<string, object | undefined>;

export interface ScreenProps<
  Params extends ParamList,
  Name extends keyof Params,
> {
  route: RouteProp<Params, Name>;
}

interface ScreenOptions {
  /** False on a screen that is drawn on, where iOS would take a stroke for a swipe back. */
  gestureEnabled?: boolean;
}

type TitleKey = ParseKeys<["common", ...FlatNamespace[]]>;

/** A flow's screens, each with its address under `/app/`. */
export type ScreenTable<Params extends ParamList> = {
  [Name in keyof Params]: {
    /** For the browser's tab. It is fixed text, because it stays in a shared computer's history. */
    title: TitleKey;
    link: string | PathConfig<ParamList>;
    component: ComponentType<ScreenProps<Params, Name>>;
    options?: ScreenOptions;
  };
};

export function later(): Promise<typeof import("./later")> {
  return import("./later");
}

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return loadLater(load, <LoadingScreen />);
}

export type AnyScreens = Record<
  string,
  {
    title?: TitleKey;
    link: unknown;
    component: unknown;
    options?: ScreenOptions;
  }
>;

export function linksOf(screens: AnyScreens): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(screens).map(([name, { link }]) => [name, link]),
  );
}

export function screensOf(
  screens: AnyScreens,
): { name: string; component: ComponentType; options?: object }[] {
  return Object.entries(screens).map(
    ([name, { title, component, options }]) => ({
      name,
      component: component as ComponentType,
      options: { title, ...options },
    }),
  );
}

export function screenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
