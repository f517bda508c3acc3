import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_POINTS = { width: 595, height: 842 };

/** iOS prints no local addresses. A web view tells JPEG from PNG by the bytes. */
export async function printableUri(uri: string): Promise<string> {
  return `data:image/jpeg;base64,${await new File(uri).base64()}`;
}

/** Makes the PDF and opens the share sheet, which can print, save or send it. */
export async function printPages(pages: string, title: string): Promise<void> {
  const html = `<!doctype html>
<meta charset="utf-8">
<style>@page { size: A4; margin: 0 } body { margin: 0 }</style>
${pages}`;
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  await shareAsync(uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
    dialogTitle: title,
  });
}
