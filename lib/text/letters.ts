// Unicode's classes are slow to compile, and most text can be judged without them.

export function hasLetter(text: string): boolean {
  return /[a-zA-Z]/.test(text) || (/[^\0-\xa9]/.test(text) && /\p{L}/u.test(text));
}
