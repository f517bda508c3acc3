/** Drops case, accents and stray spaces, so that "Işık", "ışık" and "isik" compare equal. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replaceAll("ı", "i")
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

/** A test for texts that hold every word of the query, in any order. */
export function searchFor(query: string): (text: string) => boolean {
  const words = foldText(query).split(" ");
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}
