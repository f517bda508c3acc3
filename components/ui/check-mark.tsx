import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { View } from "@/components/ui/view";

/** The picture of a checkbox. The `Touchable` around it takes `role="checkbox"` and `aria-checked`. */
export function CheckMark({
  checked,
}: {
  checked: boolean | "mixed";
}): ReactElement {
  return (
    <View
      className={classNames(
        "h-6 w-6 items-center justify-center rounded-lg border-[1.5px]",
        checked ? "border-brand bg-brand" : "border-outline",
      )}
    >
      {checked && (
        <Icon
          name={checked === "mixed" ? "remove" : "check"}
          size={18}
          color="white"
        />
      )}
    </View>
  );
}
