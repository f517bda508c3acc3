function table(entries: string): Map<string, string> {
  return new Map(
    entries
      .trim()
      .split(/\s+/)
      .map((entry) => entry.split(":") as [string, string]),
  );
}

/** TeX commands that stand for one sign. */
export const signs = table(`
  alpha:α beta:β gamma:γ delta:δ epsilon:ε varepsilon:ε eta:η theta:θ lambda:λ
  mu:μ nu:ν pi:π rho:ρ sigma:σ tau:τ phi:φ varphi:φ omega:ω
  Gamma:Γ Delta:Δ Theta:Θ Pi:Π Sigma:Σ Phi:Φ Omega:Ω
  times:× cdot:· div:÷ pm:± mp:∓ ast:∗ star:⋆ circ:∘ bullet:• oplus:⊕ otimes:⊗
  le:≤ leq:≤ leqslant:≤ ge:≥ geq:≥ geqslant:≥ lt:< gt:> ne:≠ neq:≠
  approx:≈ equiv:≡ sim:∼ cong:≅ propto:∝ perp:⊥ parallel:∥ mid:|
  to:→ rightarrow:→ longrightarrow:→ leftarrow:← leftrightarrow:↔ uparrow:↑
  downarrow:↓ Rightarrow:⇒ Longrightarrow:⇒ implies:⇒ Leftarrow:⇐
  Leftrightarrow:⇔ iff:⇔ rightleftharpoons:⇌
  in:∈ notin:∉ subset:⊂ subseteq:⊆ supset:⊃ cup:∪ cap:∩ setminus:∖ emptyset:∅
  varnothing:∅ forall:∀ exists:∃ neg:¬ land:∧ wedge:∧ lor:∨ vee:∨ therefore:∴
  infty:∞ sum:Σ prod:Π int:∫ partial:∂ prime:′ degree:° angle:∠ triangle:△
  square:□ checkmark:✓ dots:… ldots:… cdots:… lfloor:⌊ rfloor:⌋ lceil:⌈ rceil:⌉
  langle:⟨ rangle:⟩ vert:| lvert:| rvert:|
`);

/** Marks over a letter, as combining characters. */
export const accents = table(`
  bar:\u0305 overline:\u0305 vec:\u20d7 overrightarrow:\u20d7
  hat:\u0302 widehat:\u0302 cancel:\u0336
`);

export const raised = table(
  "0:⁰ 1:¹ 2:² 3:³ 4:⁴ 5:⁵ 6:⁶ 7:⁷ 8:⁸ 9:⁹ +:⁺ -:⁻ n:ⁿ ∘:° ′:′",
);
export const lowered = table("0:₀ 1:₁ 2:₂ 3:₃ 4:₄ 5:₅ 6:₆ 7:₇ 8:₈ 9:₉");
