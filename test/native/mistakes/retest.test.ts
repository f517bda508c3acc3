import { expect, jest, test } from "@jest/globals";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { openFileFolder } from "@/lib/files/file-folder";
import { i18n } from "@/lib/i18n/i18n";
import { printRetest } from "@/lib/mistakes/retest/print-retest";
import { WHOLE } from "@/shared/mistakes/picture";
import { memoryAccount } from "@/test/support/device";
import { mistakeOf } from "@/test/unit/mistakes/support";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/retest.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { files } = memoryAccount({ folder: openFileFolder("ayse") });
const words = { t: i18n.getFixedT("tr", "mistakes"), date: "7 Ocak 2027" };
const mistake = mistakeOf(
  "a",
  {},
  { pictures: [{ sheet: "page", box: WHOLE, aspect: 2, fileId: "crop" }] },
);

test("a retest is an A4 PDF with its pictures inside it, handed to the share sheet", async () => {
  await files.save("crop", {
    bytes: new Uint8Array([1, 2, 3]),
    type: "image/jpeg",
  });
  await printRetest(files, [mistake], words);
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    html: expect.stringMatching(
      /data:image\/jpeg;base64,AQID[^]*Cevap anahtarı/,
    ),
  });
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/retest.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("a retest that is too long is refused", async () => {
  await expect(
    printRetest(files, Array(201).fill(mistake), words),
  ).rejects.toMatchObject({ code: "retest_too_long" });
});
