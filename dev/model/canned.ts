import type { ModelRequest } from "@/dev/model/script";

const turkish = {
  hint: String.raw`Bu bir **birinci dereceden denklem** sorusu. Fikir şu: bilinmeyenleri bir tarafta, sayıları öbür tarafta toplarız.

### 1. adım: Bilinmeyenleri topla
$5x - 7 = 2x + 11$ denkleminde her iki taraftan $2x$ çıkaralım:

$$3x - 7 = 11$$

Sıra sende: $3x$ terimini yalnız bırakmak için ne yaparsın?`,
  solution: String.raw`### 1. adım: Bilinmeyenleri topla
Her iki taraftan $2x$ çıkar: $3x - 7 = 11$.

### 2. adım: Sayıları öbür tarafa al
Her iki tarafa $7$ ekle: $3x = 18$.

### 3. adım: Katsayıya böl
$$x = \frac{18}{3} = 6$$

**Cevap:** $x = 6$`,
  advice:
    "Güçlü olduğun bölümleri haftada bir tekrarla koru. Bu hafta en zayıf bölümünden iki konu seç: önce konuyu çalış, sonra süre tutarak soru çöz. Yanlışlarını yanlış defterine ekle ve bir sonraki denemeden önce yeniden çöz.",
};

const english: typeof turkish = {
  hint: String.raw`This is a **linear equation**. The idea is to gather the unknowns on one side and the numbers on the other.

### Step 1: Gather the unknowns
Take $2x$ from both sides of $5x - 7 = 2x + 11$:

$$3x - 7 = 11$$

Your turn: how would you get $3x$ on its own?`,
  solution: String.raw`### Step 1: Gather the unknowns
Take $2x$ from both sides: $3x - 7 = 11$.

### Step 2: Move the numbers across
Add $7$ to both sides: $3x = 18$.

### Step 3: Divide by the coefficient
$$x = \frac{18}{3} = 6$$

**Answer:** $x = 6$`,
  advice:
    "Keep your strong sections fresh with one review a week. This week, pick two topics from your weakest section: study each, then solve timed questions. Add what you miss to your mistake notebook, and solve it again before the next mock exam.",
};

/** The demo's reply to a request that no script matches. */
export function cannedReply({ messages, schemaName }: ModelRequest): string {
  if (schemaName === "ink") {
    return JSON.stringify({ text: "merhaba", kind: "words" });
  }
  const instructions = messages[0]?.text ?? "";
  const replies = instructions.includes("in English") ? english : turkish;
  if (!instructions.includes("# Teaching")) return replies.advice;
  return messages.at(-1)?.text.includes("full solution")
    ? replies.solution
    : replies.hint;
}
