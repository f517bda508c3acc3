import { readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";

/** To use another Material icon, add its name to this file and run `npm run assets`. */
const ICON_LIST = "constants/icons.json";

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

const icons =
  "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const allGlyphs: Record<string, number> = JSON.parse(
  await readFile(`${icons}/glyphmaps/MaterialIcons.json`, "utf8"),
);
const iconNames = Object.keys(
  JSON.parse(await readFile(ICON_LIST, "utf8")),
).sort();
const glyphs = Object.fromEntries(
  iconNames.map((name) => [name, allGlyphs[name]!]),
);
await writeFile(
  "assets/fonts/MaterialIcons.ttf",
  await subsetFont(
    await readFile(`${icons}/Fonts/MaterialIcons.ttf`),
    String.fromCodePoint(...Object.values(glyphs)),
  ),
);
await writeFile(ICON_LIST, `${JSON.stringify(glyphs, null, 2)}\n`);
