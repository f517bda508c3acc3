import { searchFor } from "@/shared/text/search";
import type { Subject } from "./types";

/** The subjects cut down to the topics whose name, chapter or subject holds every word. */
export function searchTopics(
  subjects: readonly Subject[],
  query: string,
): Subject[] {
  const matches = searchFor(query);
  return subjects
    .map((subject) => ({
      ...subject,
      topics: subject.topics.filter(({ name, groupName }) =>
        matches(`${subject.name} ${groupName ?? ""} ${name}`),
      ),
    }))
    .filter(({ topics }) => topics.length > 0);
}
