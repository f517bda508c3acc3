import { type ReactElement, useDeferredValue, useState } from "react";
import {
  SubjectCards,
  type TopicListProps,
} from "@/components/study/subject-cards";
import { SearchField } from "@/components/ui/search-field";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";

/** The syllabus under a search field, which shows each letter before the list catches up. */
export function TopicList(props: TopicListProps): ReactElement {
  const { t } = useTranslation("study");
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed.trim());
  return (
    <View className="flex-1">
      <View className="px-4 pb-3">
        <SearchField
          label={t("topics.search")}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <SubjectCards {...props} query={query} />
    </View>
  );
}
