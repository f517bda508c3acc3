import sharp from "sharp";
import { toPixels } from "@/lib/media/media";
import type { Write } from "@/lib/store/record-store";
import type { Account } from "@/lib/sync/account";
import { withMargin } from "@/shared/mistakes/crop";
import {
  EMPTY_CROP,
  type MistakeItem,
  type Picture,
} from "@/shared/mistakes/records";
import { DEFAULT_TIMEZONE } from "@/shared/study/records";
import { todayFor } from "@/shared/study/today";
import labels from "@/test/fixtures/pages/labels.json" with { type: "json" };
import { pageFixture } from "@/test/support/files";

export interface MistakeSeed extends Partial<MistakeItem> {
  daysOld?: number;
  attempts?: { daysOld: number; correct: boolean }[];
}

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000);

/** The questions of a fixture page, cut out. */
export function fixtureCrops(): Promise<{ picture: Picture; bytes: Buffer }[]> {
  const page = labels[0]!;
  return Promise.all(
    page.questions.map(async (question) => {
      const box = withMargin(question);
      const { x: left, y: top, w: width, h: height } = toPixels(box, page);
      return {
        picture: {
          sheet: "page",
          box,
          aspect: width / height,
          fileId: `crop-${question.number}`,
        },
        bytes: await sharp(pageFixture(page.file))
          .extract({ left, top, width, height })
          .toBuffer(),
      };
    }),
  );
}

/** The records of the mistake with this question number. */
export function mistakeWrites(
  number: number,
  { daysOld = 0, attempts = [], ...item }: MistakeSeed,
  picture: Picture,
): Write[] {
  const id = `${item.pageId ?? "seed"}~q${number}`;
  const crop = {
    ...EMPTY_CROP,
    pictures: [picture],
    pageTitle: "Soru bankası",
    pageNumber: 42,
    questionNumber: number,
  };
  return [
    {
      kind: "mistakeItem",
      id,
      fields: { createdAt: daysAgo(daysOld).toISOString(), ...item },
    },
    { kind: "mistakeCrop", id, fields: crop },
    ...attempts.map(({ daysOld, correct }): Write => {
      const at = daysAgo(daysOld);
      const day = todayFor({ timezone: DEFAULT_TIMEZONE }, at.getTime());
      return {
        kind: "mistakeAttempt",
        id: `${id}~${day}`,
        fields: {
          itemId: id,
          at: at.toISOString(),
          day,
          choice: null,
          correct,
        },
      };
    }),
  ];
}

/** Puts mistakes on the server, numbered from 1. */
export async function seedMistakes(device: Account, seeds: MistakeSeed[]) {
  const crops = await fixtureCrops();
  for (const { picture, bytes } of crops)
    await device.files.save(picture.fileId!, { bytes, type: "image/jpeg" });
  await device.store.write(
    seeds.flatMap((seed, at) =>
      mistakeWrites(at + 1, seed, crops[at % crops.length]!.picture),
    ),
  );
  await device.sync.run();
}
