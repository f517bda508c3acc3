import sharp from "sharp";
import { mark } from "@/constants/mark";
import { palettes } from "@/constants/theme";

const { brand } = palettes.light;
const bubble = `<mask id="cut"><path d="${mark.bubble}" fill="white"/><path d="${mark.question}" fill="none" stroke="black"
  stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></mask>
  <rect width="100" height="100" fill="white" mask="url(#cut)"/>`;

const images = {
  icon: {
    viewBox: "0 0 100 100",
    ground: `<rect width="100" height="100" fill="${brand}"/>`,
  },
  mark: {
    viewBox: "0 0 100 100",
    ground: `<rect width="100" height="100" rx="28" fill="${brand}"/>`,
  },
  // Android masks the outer third of an adaptive icon.
  "icon-foreground": { viewBox: "-25 -25 150 150", ground: "" },
  "notification-icon": { viewBox: "15 15 70 70", ground: "" },
};

for (const [name, { viewBox, ground }] of Object.entries(images)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${ground}${bubble}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(`assets/images/${name}.png`);
}
