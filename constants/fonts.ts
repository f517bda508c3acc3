/** The interface's fonts, cut to Turkish and English letters by `scripts/subset-fonts.ts`. */
export const interfaceFonts = {
  "Inter-Regular": require("@/assets/fonts/Inter-Regular.ttf"),
  "Inter-SemiBold": require("@/assets/fonts/Inter-SemiBold.ttf"),
  "Inter-Bold": require("@/assets/fonts/Inter-Bold.ttf"),
  "Inter-ExtraBold": require("@/assets/fonts/Inter-ExtraBold.ttf"),
  "JetBrainsMono-Medium": require("@/assets/fonts/JetBrainsMono-Medium.ttf"),
  MaterialIcons: require("@/assets/fonts/MaterialIcons.ttf"),
};
