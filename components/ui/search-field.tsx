import type { ReactElement } from "react";
import { TextInput } from "react-native";
import { classNames } from "@/components/ui/class-names";
import { FIELD_TEXT } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { View } from "@/components/ui/view";
import { useColors } from "@/hooks/ui/use-colors";
import { useTranslation } from "@/hooks/ui/use-translation";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center rounded-[14px] border border-outline bg-surface pl-3 web:focus-within:border-primary">
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={1.5}
        className={classNames(FIELD_TEXT, "min-h-11 px-2 py-2")}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          color="muted"
          label={t("actions.clear")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
