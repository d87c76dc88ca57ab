// A phone needs nothing before the router starts: its fonts are linked into the app (see app.config.ts).
export {};
