import { randomUUID } from "node:crypto";
import { AnswerReader } from "@/dev/answer-reader";
import { signUp, type Account } from "@/dev/api-client";
import { writeMarkedPage } from "@/dev/samples/notebook";
import { writeStudyHistory } from "@/dev/samples/study";
import { sandboxStoreRoutes } from "@/dev/store/routes";
import type { RecordStore } from "@/lib/store/record-store";
import { mentorRoutes } from "@/shared/mentor/routes";
import { httpTransport, memoryAccount } from "@/test/support/device";
import { linkParent } from "@/test/support/fill-account";

export const samplePassword = "sorudas-demo";

export const sampleAccounts = {
  "elif@example.com":
    "YKS student with Premium, mock exams, a chat and a mistake notebook",
  "can@example.com": "LGS student without Premium",
  "veli@example.com": "parent of both",
};

async function onDevice(
  account: Account,
  write: (store: RecordStore) => Promise<void>,
): Promise<void> {
  const device = memoryAccount({ transport: httpTransport(account) });
  await write(device.store);
  await device.sync.run();
}

/** Made through the API, as the students themselves would. */
export async function createSampleAccounts(
  url: string,
  now: Date,
): Promise<void> {
  const password = samplePassword;
  const elif = await signUp(
    url,
    { email: "elif@example.com", password },
    "student",
  );
  const can = await signUp(
    url,
    { email: "can@example.com", password },
    "student",
  );
  const parent = await signUp(
    url,
    { email: "veli@example.com", password },
    "parent",
  );

  await elif.call(sandboxStoreRoutes.purchase);
  await onDevice(elif, async (store) => {
    const results = {
      skill: [0.72, 0.6, 0.5, 0.34],
      form: [0, 0.04, 0.02, 0.08, 0.11],
    };
    await writeStudyHistory(
      store,
      {
        examType: "YKS",
        track: "yks.track.say",
        dailyMinutes: 240,
        streak: 12,
        ...results,
      },
      now,
    );
    await writeMarkedPage(store, elif, now);
  });
  const question = {
    id: randomUUID(),
    threadId: randomUUID(),
    text: "5x − 7 = 2x + 11 denklemini nasıl çözerim?",
  };
  await new AnswerReader(
    await elif.open(mentorRoutes.ask, { body: question }),
  ).toEnd();

  await onDevice(can, (store) => {
    const results = { skill: [0.7, 0.8, 0.8, 0.6, 0.4, 0.65], form: [0, 0.05] };
    return writeStudyHistory(
      store,
      { examType: "LGS", track: null, dailyMinutes: 90, streak: 3, ...results },
      now,
    );
  });

  await linkParent(elif, parent);
  await linkParent(can, parent);
}
