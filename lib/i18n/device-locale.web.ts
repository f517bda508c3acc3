/** expo-localization would also load the browser's number formats, which delays the launch. */
export const deviceLocale: string = navigator.language;
