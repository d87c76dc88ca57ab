// TeX's names for characters, read one way to write TeX and the other way to write plain text.

const pairs = (table: string): [string, string][] =>
  table
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]);

/** Of two names for a character, the later one is written. */
const SYMBOLS = pairs(`
  alpha:α beta:β gamma:γ delta:δ epsilon:ϵ varepsilon:ε zeta:ζ eta:η theta:θ vartheta:ϑ iota:ι kappa:κ lambda:λ mu:μ
  nu:ν xi:ξ pi:π rho:ρ sigma:σ tau:τ upsilon:υ phi:ϕ varphi:φ chi:χ psi:ψ omega:ω
  Gamma:Γ Delta:Δ Theta:Θ Lambda:Λ Xi:Ξ Pi:Π Sigma:Σ Phi:Φ Psi:Ψ Omega:Ω
  times:× div:÷ cdot:⋅ pm:± mp:∓ ast:∗ circ:∘ oplus:⊕ otimes:⊗ cup:∪ cap:∩ setminus:∖ land:∧ wedge:∧ lor:∨ vee:∨ neg:¬
  le:≤ leq:≤ ge:≥ geq:≥ ne:≠ neq:≠ ll:≪ gg:≫ approx:≈ sim:∼ simeq:≃ cong:≅ equiv:≡ propto:∝ perp:⊥ mid:∣ parallel:∥
  in:∈ notin:∉ subset:⊂ subseteq:⊆ supset:⊃ supseteq:⊇ emptyset:∅ forall:∀ exists:∃
  rightarrow:→ to:→ gets:← leftarrow:← leftrightarrow:↔ implies:⇒ Rightarrow:⇒ iff:⇔ Leftrightarrow:⇔ mapsto:↦
  sum:∑ prod:∏ int:∫ oint:∮ bigcup:⋃ bigcap:⋂ partial:∂ nabla:∇ infty:∞ hbar:ℏ ell:ℓ prime:′ top:⊤ dagger:† angle:∠
  dots:… ldots:… cdots:⋯ vdots:⋮ ddots:⋱ langle:⟨ rangle:⟩ lfloor:⌊ rfloor:⌋ lceil:⌈ rceil:⌉ Vert:‖`);

export const SYMBOL_OF_COMMAND = new Map([...SYMBOLS, ...pairs('lt:< gt:> vert:| lvert:| rvert:| backslash:\\ |:‖')]);
export const COMMAND_OF_SYMBOL = new Map(SYMBOLS.map(([command, symbol]) => [symbol, command]));

/** By the TeX of the sign that MathML puts over a letter. */
export const ACCENT_COMMANDS = new Map(
  pairs('^:hat ˆ:hat ¯:bar ‾:bar ―:overline ~:tilde ˜:tilde ˙:dot ¨:ddot \\to:vec \u20d7:vec'),
);
export const COMBINING_ACCENTS = new Map(
  pairs('hat:\u0302 widehat:\u0302 bar:\u0304 overline:\u0305 tilde:\u0303 dot:\u0307 ddot:\u0308 vec:\u20d7'),
);

export const FUNCTION_NAMES = new Set(
  'sin cos tan cot sec csc arcsin arccos arctan sinh cosh tanh log ln exp lim max min sup inf det dim gcd arg'.split(
    ' ',
  ),
);
