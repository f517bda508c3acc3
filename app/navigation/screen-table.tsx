import type { PathConfig, RouteProp } from "@react-navigation/native";
import type { ComponentType } from "react";
import { loadLater } from "@/components/ui/load-later";
import { LoadingScreen } from "@/components/ui/screen-boundary";

type ParamList = Record<string, object | undefined>;

export interface ScreenProps<
  Params extends ParamList,
  Name extends keyof Params,
> {
  route: RouteProp<Params, Name>;
}

/** A flow's screens, each with its address under `/app/`. */
export type ScreenTable<Params extends ParamList> = {
  [Name in keyof Params]: {
    link: string | PathConfig<ParamList>;
    component: ComponentType<ScreenProps<Params, Name>>;
  };
};

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return loadLater(load, <LoadingScreen />);
}
