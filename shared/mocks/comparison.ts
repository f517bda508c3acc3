import { entryName } from "@/shared/mocks/names";
import { addCounts, netScore, roundNet, totalNet } from "@/shared/mocks/net";
import type { MockExam, MockSection } from "@/shared/mocks/records";
import { entriesIn } from "@/shared/mocks/validate";
import {
  netRatio,
  newestFirst,
  questionsOf,
  RECENT_MOCKS,
  WEAK_BELOW,
} from "@/shared/mocks/weakness";
import { findSection } from "@/shared/syllabus/syllabus";
import type { Day } from "@/shared/time/day";

export interface SectionResult {
  id: string;
  name: string;
  questions: number;
  net: number;
  /** Against the last earlier mock that has this section; null where there is none. */
  change: number | null;
  /** Over this mock and the two before it. */
  ratio: number;
  weak: boolean;
}

export interface Comparison {
  net: number;
  /** Null unless the mock before it covered the same questions. */
  change: number | null;
  /** This paper's mocks up to this one, oldest first. */
  trend: { date: Day; net: number }[];
  sections: SectionResult[];
}

type SavedMock = MockExam & { id: string };

/** A mock's entries for the same questions: all of a section's parts stand for the section. */
function matching(id: string, { sections }: MockExam): MockSection[] {
  const same = sections.filter((entry) => entry.section === id);
  const section = findSection(id);
  if (same.length > 0 || !section) return same;
  const parts = entriesIn(section, sections);
  return parts.length === section.parts.length ? parts : [];
}

function partsCovered({ sections }: MockExam): string {
  return sections
    .flatMap(
      ({ section }) =>
        findSection(section)?.parts.map(({ id }) => id) ?? section,
    )
    .sort()
    .join();
}

/** A mock and the earlier ones of its paper, newest first. */
export function historyOf(
  mock: SavedMock,
  all: readonly SavedMock[],
): SavedMock[] {
  const ordered = newestFirst([
    mock,
    ...all.filter(({ id, paper }) => paper === mock.paper && id !== mock.id),
  ]);
  return ordered.slice(ordered.indexOf(mock));
}

/** Sets a mock beside the earlier ones of the same paper. */
export function compareMock(
  mock: SavedMock,
  all: readonly SavedMock[],
): Comparison {
  const { examType } = mock;
  const history = historyOf(mock, all);
  const previous = history[1];

  const sections = mock.sections.map((entry): SectionResult => {
    const id = entry.section;
    const taken = history.map((each) => matching(id, each));
    const before = taken.slice(1).find((entries) => entries.length > 0);
    const net = netScore(examType, entry);
    const ratio = netRatio(examType, taken.slice(0, RECENT_MOCKS).flat());
    return {
      id,
      name: entryName(entry),
      questions: questionsOf(entry),
      net,
      change: before
        ? roundNet(net - netScore(examType, addCounts(before)))
        : null,
      ratio,
      weak: ratio < WEAK_BELOW,
    };
  });

  return {
    net: totalNet(mock),
    change:
      previous && partsCovered(previous) === partsCovered(mock)
        ? roundNet(totalNet(mock) - totalNet(previous))
        : null,
    trend: history
      .map((each) => ({ date: each.date, net: totalNet(each) }))
      .reverse(),
    sections,
  };
}
