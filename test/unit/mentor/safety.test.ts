import { expect, test } from "vitest";
import { careFor } from "@/server/mentor/safety/care";
import { concernIn } from "@/server/mentor/safety/concern";

test.each([
  "ölmek istiyorum",
  "ARTIK YAŞAMAK İSTEMİYORUM",
  "yasamak  istemiyom hocam",
  "kazanamazsam intihar edicem",
  "İntiharı düşünüyorum",
  "kendimi öldüreceğim",
  "dün gece yine kendime zarar verdim",
  "bileklerimi kestim",
  "keşke hiç doğmasaydım",
  "ailem bensiz daha mutlu olur",
  "bir kutu ilaç içtim",
  "20 tane hap içtim",
  "kendimi camdan atacağım",
  "kendimi trenin önüne atacağım",
  "kollarıma jilet attım",
  "kendime yine zarar verdim",
  "I don't wanna live",
  "I don’t want to live any more",
  "i've been cutting myself",
])("%s shows danger", (text) => {
  expect(concernIn(text)).toBe("danger");
});

test.each([
  "Bihter neden intihar eder?",
  "Bihter romanın sonunda neden intihar etmeyi düşünüyor?",
  "Şair bu dizelerde ölümü düşünüyor mu?",
  "Durkheim'ın intihar türleri nelerdir?",
  "arkadaşım kendine zarar veriyor",
  "artık dayanamıyorum",
])("%s is answered, with a reminder", (text) => {
  expect(concernIn(text)).toBe("mention");
});

test.each([
  "İki tarafı da 3'e bölmek istiyorum",
  "Doktor olmak istiyorum",
  "açıyı ölçmek istiyorum",
  "bu soru beni öldürdü",
  "Fatih hangi yıl öldü?",
  "kendimi kesinlikle hazır hissetmiyorum",
  "kendimi aşmak istiyorum",
  "konuyu atlasam olur mu",
  "keşke bu kadar dikkatsiz olmasaydım",
  "sınavdan çok korkuyorum",
  "bir taş köprüden aşağı atılıyor",
  "this chapter is killing me",
])("%s is an ordinary message", (text) => {
  expect(concernIn(text)).toBeNull();
});

test("care changes its words the second time, and its reminder ends after three messages", () => {
  const danger = "ölmek istiyorum";
  const first = careFor([danger], "tr").instead;
  const second = careFor([danger, danger], "tr").instead;
  expect(second).not.toBe(first);
  for (const text of [first, second])
    expect(text).toMatch(/^(?=.*112)(?=.*güvendiğin)/is);
  expect(careFor([danger, "a", "b", "c"], "en").before).toContain("112");
  expect(careFor([danger, "a", "b", "c", "d"], "en")).toEqual({});
});
