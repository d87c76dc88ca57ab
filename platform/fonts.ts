/** Phones have the fonts linked into the app (see app.config.ts), so there is nothing to load. */
export function loadFonts(): void {}
