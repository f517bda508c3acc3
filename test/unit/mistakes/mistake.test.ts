import { describe, expect, test } from "vitest";
import { filterMistakes, type MistakeFilter } from "@/shared/mistakes/filter";
import { joinMistakes, resolveItem } from "@/shared/mistakes/mistake";
import { examOf } from "@/shared/syllabus/syllabus";
import { attemptOf, cropOf, itemOf, mistakeOf } from "./support";

describe("a mistake", () => {
  const heading = cropOf("a", { subjectId: "maths", topicId: "roots" });

  test("takes its topic from the page until the student chooses one", () => {
    expect(resolveItem(itemOf("a"), heading)).toMatchObject({
      subjectId: "maths",
      topicId: "roots",
    });
    expect(
      resolveItem(itemOf("a", { subjectId: "physics" }), heading),
    ).toMatchObject({
      subjectId: "physics",
      topicId: null,
    });
  });

  test("is not revived by a crop that outlived it", () => {
    expect(
      joinMistakes({ items: [], crops: [heading], attempts: [] }, null),
    ).toEqual([]);
  });

  test("added again starts afresh", () => {
    const attempts = [attemptOf("a", "2026-12-20", true)];
    expect(
      joinMistakes({ items: [itemOf("a")], crops: [], attempts }, null),
    ).toMatchObject([{ attempts: [], due: "2027-01-02" }]);
  });

  test("made through the API shows the image that it names", () => {
    const { pictures } = resolveItem(itemOf("a", { imagePath: "photo" }), null);
    expect(pictures).toMatchObject([{ fileId: "photo" }]);
  });
});

describe("filtering", () => {
  const integral = examOf("YKS")
    .subjects.flatMap(({ topics }) => topics)
    .find(({ name }) => name.includes("İntegral"))!;
  const mistakes = [
    mistakeOf("a", {
      subjectId: integral.subjectId,
      topicId: integral.id,
      cause: "careless",
    }),
    mistakeOf("b", {
      note: "Işık kırılması",
      cause: "careless",
      reviewed: true,
    }),
    mistakeOf("c", {}, { pageTitle: "İklim testi" }, { "2027-01-09": true }),
    mistakeOf("d", {}, {}, { "2027-01-10": false }),
  ];

  test.each<[MistakeFilter, string]>([
    [{}, "abcd"],
    [{ query: "  integral " }, "a"],
    [{ query: "ışık" }, "b"],
    [{ query: "KIRILMASI isik" }, "b"],
    [{ query: "iklim" }, "c"],
    [{ query: "null" }, ""],
    [{ subjectId: integral.subjectId }, "a"],
    [{ topicId: integral.id }, "a"],
    [{ cause: "careless" }, "ab"],
    [{ cause: "careless", state: "due" }, "a"],
    [{ state: "reviewed" }, "b"],
    [{ state: "mastered" }, "c"],
    [{ state: "learning" }, "d"],
  ])("%j finds %s", (filter, ids) => {
    expect(
      filterMistakes(mistakes, filter, "2027-01-10").map(({ id }) => id),
    ).toEqual([...ids]);
  });
});
