// Android injects the early script in a race with the parser, which it usually loses. These wrappers make it lose:
// nothing of ours runs until the document is parsed and its scripts have run, or, if that takes long, for a second.

const LONGEST_DELAY_MS = 1000;

export interface ScriptTiming {
  early(script: string): string;
  injected(script: string): string;
}

export const ON_TIME: ScriptTiming = { early: (script) => script, injected: (script) => script };

export const LATE: ScriptTiming = {
  early: (script) => `if (window === top) {
    const now = performance.now.bind(performance);
    let end = now() + ${LONGEST_DELAY_MS};
    window.__isHeldBack = () => now() < end;
    addEventListener('DOMContentLoaded', () => { end = 0; ${script} });
  }`,
  injected: (script) => `if (!window.__isHeldBack?.()) { ${script} }`,
};
