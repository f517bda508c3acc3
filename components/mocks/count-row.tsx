import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { TextField } from "@/components/ui/text-field";
import {
  COUNT_NAMES,
  isCompleteCount,
  type TypedCounts,
} from "@/shared/mocks/draft";

/** The form's fields in typing order, each named `<row id>/<count name>`. */
export interface FieldChain {
  register(name: string, input: TextInput | null): void;
  focusAfter(name: string): void;
}

interface CountRowProps {
  id: string;
  name: string;
  /** The most that one field can hold. */
  limit: number;
  typed: TypedCounts;
  filledBlank?: number;
  chain: FieldChain;
  onChange: (typed: TypedCounts) => void;
}

export function CountRow({
  id,
  name,
  limit,
  typed,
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
          selectTextOnFocus
          maxLength={5}
          placeholder={count === "blank" ? filledBlank?.toString() : undefined}
          value={typed[count] ?? ""}
          onSubmitEditing={() => chain.focusAfter(`${id}/${count}`)}
          onChangeText={(text) => {
            onChange({ ...typed, [count]: text });
            const deleting = typed[count]?.startsWith(text);
            if (!deleting && isCompleteCount(text, limit))
              chain.focusAfter(`${id}/${count}`);
          }}
        />
      ))}
    </View>
  );
}
