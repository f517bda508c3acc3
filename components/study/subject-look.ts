import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";

export interface SubjectLook {
  tone: Tone;
  icon: IconName;
}

const looks: Record<string, SubjectLook> = {
  turkce: { tone: "rose", icon: "menu-book" },
  edebiyat: { tone: "rose", icon: "history-edu" },
  matematik: { tone: "primary", icon: "functions" },
  geometri: { tone: "secondary", icon: "square-foot" },
  fen: { tone: "success", icon: "science" },
  fizik: { tone: "sky", icon: "bolt" },
  kimya: { tone: "plum", icon: "science" },
  biyoloji: { tone: "success", icon: "eco" },
  tarih: { tone: "orange", icon: "account-balance" },
  inkilap: { tone: "orange", icon: "account-balance" },
  cografya: { tone: "teal", icon: "public" },
  felsefe: { tone: "warning", icon: "psychology" },
  din: { tone: "teal", icon: "auto-stories" },
  vatandaslik: { tone: "sky", icon: "gavel" },
  guncel: { tone: "plum", icon: "newspaper" },
  ingilizce: { tone: "sky", icon: "language" },
  kelime: { tone: "orange", icon: "spellcheck" },
  "dil-bilgisi": { tone: "sky", icon: "rule" },
  ceviri: { tone: "plum", icon: "translate" },
  okuma: { tone: "success", icon: "article" },
  "sayisal-mantik": { tone: "teal", icon: "extension" },
  "sozel-mantik": { tone: "orange", icon: "account-tree" },
};
const PLAIN: SubjectLook = { tone: "primary", icon: "school" };

/** A subject looks the same in every exam and paper. */
export function subjectLook(subjectId: string): SubjectLook {
  return looks[subjectId.replace(/^\w+\.(tyt-|ayt-|ydt-)?/, "")] ?? PLAIN;
}
