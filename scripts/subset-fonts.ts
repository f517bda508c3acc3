import { readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";

function range(first: number, last: number): string {
  return String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, at) => first + at),
  );
}

const LETTERS = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}ĞğİıŞş₺–—‘’“”•…←→−√∞≈≠≤≥παβθΔ`;

const textFonts = {
  "Inter-Regular": "inter/400Regular/Inter_400Regular",
  "Inter-SemiBold": "inter/600SemiBold/Inter_600SemiBold",
  "Inter-Bold": "inter/700Bold/Inter_700Bold",
  "Inter-ExtraBold": "inter/800ExtraBold/Inter_800ExtraBold",
  "JetBrainsMono-Medium": "jetbrains-mono/500Medium/JetBrainsMono_500Medium",
  "Nunito-Medium": "nunito/500Medium/Nunito_500Medium",
  "Lora-Regular": "lora/400Regular/Lora_400Regular",
  "Caveat-Medium": "caveat/500Medium/Caveat_500Medium",
};

for (const [name, source] of Object.entries(textFonts)) {
  const whole = await readFile(`node_modules/@expo-google-fonts/${source}.ttf`);
  await writeFile(
    `assets/fonts/${name}.ttf`,
    await subsetFont(whole, LETTERS, { noLayoutClosure: true }),
  );
}
