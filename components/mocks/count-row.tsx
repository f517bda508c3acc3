import { memo, type ReactElement } from "react";
import { TextField } from "@/components/ui/text-field";
import { View } from "@/components/ui/view";
import type { FieldChain } from "@/hooks/mocks/use-field-chain";
import { useTranslation } from "@/hooks/ui/use-translation";
import {
  COUNT_NAMES,
  isCompleteCount,
  type TypedCounts,
} from "@/shared/mocks/draft";

interface CountRowProps {
  id: string;
  name: string;
  /** The most that one field can hold. */
  limit: number;
  typed?: TypedCounts;
  filledBlank?: number;
  chain: FieldChain;
  onChange: (id: string, typed: TypedCounts) => void;
}

export const CountRow = memo(function CountRow({
  id,
  name,
  limit,
  typed = {},
  filledBlank,
  chain,
  onChange,
}: CountRowProps): ReactElement {
  const { t } = useTranslation(["mocks", "common"]);
  return (
    <View className="flex-row gap-2">
      {COUNT_NAMES.map((count) => (
        <TextField
          key={count}
          ref={(input) => chain.register(`${id}/${count}`, input)}
          className="flex-1"
          label={t(count)}
          aria-label={`${name}: ${t(count)}`}
          inputMode="numeric"
          enterKeyHint="next"
          inputAccessoryViewButtonLabel={t("common:actions.continue")}
          submitBehavior="submit"
          // A browser selects a moment after the focus, which would take a quickly typed first digit.
          selectTextOnFocus={!!typed[count]}
          maxLength={5}
          placeholder={count === "blank" ? filledBlank?.toString() : undefined}
          value={typed[count] ?? ""}
          onSubmitEditing={() => {
            if (!chain.hasJustMoved()) chain.focusAfter(`${id}/${count}`);
          }}
          onKeyPress={(event) => {
            if (
              event.nativeEvent.key === "Tab" &&
              !("shiftKey" in event && event.shiftKey) &&
              chain.hasJustMoved()
            )
              event.preventDefault();
          }}
          onChangeText={(text) => {
            onChange(id, { ...typed, [count]: text });
            const deleting = typed[count]?.startsWith(text);
            chain.typedIn(
              `${id}/${count}`,
              !deleting && isCompleteCount(text, limit),
            );
          }}
        />
      ))}
    </View>
  );
});
