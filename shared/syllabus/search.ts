import { searchFor } from "@/shared/text/search";
import type { Subject } from "./types";

/** What students call a topic or chapter that the syllabus names otherwise. */
const otherNames: Record<string, string> = {
  Optik: "Işık",
  "EBOB-EKOK": "OBEB OKEK",
};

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
        matches(
          [
            subject.name,
            groupName,
            name,
            otherNames[groupName ?? ""],
            otherNames[name],
          ].join(" "),
        ),
      ),
    }))
    .filter(({ topics }) => topics.length > 0);
}
