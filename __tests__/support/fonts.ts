import { spawnSync } from 'node:child_process';

/** Whether this machine has a font for the language, such as `ko`. */
export function hasFontFor(language: string): boolean {
  return Boolean(spawnSync('fc-list', [`:lang=${language}`, 'family']).stdout?.length);
}
