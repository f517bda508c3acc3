const ID = "retest";
const ONLY_THE_RETEST = `
@page { size: A4; margin: 0 }
@media screen { #${ID} { display: none } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important }
  body > :not(#${ID}) { display: none !important }
}`;

/** A copy, because a file's address lasts only until many others have been asked for. */
export async function printableUri(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise((resolve) => (reader.onloadend = resolve));
  return reader.result as string;
}

/** Opens the browser's print dialog, which also saves a PDF. Phone browsers cannot print a frame alone. */
export async function printPages(pages: string): Promise<void> {
  document.getElementById(ID)?.remove();
  const retest = document.createElement("div");
  retest.id = ID;
  retest.innerHTML = `<style>${ONLY_THE_RETEST}</style>${pages}`;
  const loaded = [...retest.querySelectorAll("image:not([href=''])")].map(
    (image) =>
      new Promise((resolve) => {
        image.addEventListener("load", resolve);
        image.addEventListener("error", resolve);
      }),
  );
  document.body.append(retest);
  await Promise.all(loaded);
  window.print();
  // Android reads the page after `afterprint`, so it stays until the student is back.
  window.addEventListener("pointerdown", () => retest.remove(), { once: true });
}
