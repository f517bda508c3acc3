import type { Box } from "@/shared/geometry/box";
import type { PageReading } from "@/shared/pages/reading";

export const page = { id: "page", height: 1000 };

function region(box: Box) {
  return { box, straightBox: box };
}

/** Questions 7 and 8 on the left; on the right a passage, and question 9 about it. */
export const reading: PageReading = {
  questions: [
    {
      ...region({ x: 0.05, y: 0.1, w: 0.4, h: 0.3 }),
      number: 7,
      passage: null,
    },
    {
      ...region({ x: 0.05, y: 0.5, w: 0.4, h: 0.3 }),
      number: 8,
      passage: null,
    },
    { ...region({ x: 0.55, y: 0.5, w: 0.4, h: 0.3 }), number: 9, passage: 0 },
  ],
  passages: [region({ x: 0.55, y: 0.1, w: 0.4, h: 0.3 })],
  pageNumber: 12,
  heading: null,
  topicId: null,
  subjectId: null,
  straightened: null,
};
