import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  checkPdf,
  formatOf,
  HEAD_BYTES,
  photoFailure,
} from "@/lib/media/file-format";
import { shrinkTo, toPixels } from "@/lib/media/media";

describe("a picked file", () => {
  test.each([
    ["jpeg", "jpeg"],
    ["png", "graphic"],
    ["webp", "graphic"],
    ["gif", "graphic"],
    ["avif", "graphic"],
  ] as const)("in %s is known by its bytes", async (encoding, format) => {
    const create = {
      width: 8,
      height: 8,
      channels: 4,
      background: "red",
    } as const;
    const bytes = await sharp({ create }).toFormat(encoding).toBuffer();
    expect(formatOf(bytes.subarray(0, HEAD_BYTES))).toBe(format);
  });

  test("is a PDF even with stray bytes before its header", () => {
    expect(formatOf(Buffer.from("\ufeff\r\n%PDF-1.7"))).toBe("pdf");
  });

  test("that cannot be used is refused with its cause", () => {
    const text = formatOf(Buffer.from("alışveriş listesi"));
    expect(photoFailure(text, null).code).toBe("file_unsupported");
    expect(photoFailure("jpeg", null).code).toBe("image_broken");
    expect(() => checkPdf(text, 20)).toThrow("damaged");
    expect(() => checkPdf("pdf", 15 * 1024 * 1024 + 1)).toThrow("15 MB");
    expect(() => checkPdf("pdf", 15 * 1024 * 1024)).not.toThrow();
  });
});

describe("cutting", () => {
  test("shrinks a large image and leaves a small one", () => {
    expect(shrinkTo(2200, { width: 6000, height: 8000 })).toEqual({
      width: 1650,
      height: 2200,
    });
    expect(shrinkTo(2200, { width: 600, height: 80 })).toEqual({
      width: 600,
      height: 80,
    });
  });

  test("keeps any box inside the image", () => {
    const place = fc.double({ min: -1, max: 2, noNaN: true });
    const side = fc.integer({ min: 1, max: 3000 });
    fc.assert(
      fc.property(
        fc.record({ x: place, y: place, w: place, h: place }),
        side,
        side,
        (box, width, height) => {
          const { x, y, w, h } = toPixels(box, { width, height });
          return (
            x >= 0 &&
            y >= 0 &&
            w >= 1 &&
            h >= 1 &&
            x + w <= width &&
            y + h <= height
          );
        },
      ),
      { seed: 1 },
    );
  });
});
