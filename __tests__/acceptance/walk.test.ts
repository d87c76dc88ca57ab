import { takeWalk } from '../walk/run';

const seed = process.env.WALK_SEED ?? '1';
const steps = Number(process.env.WALK_STEPS ?? 60);

test(
  `the screens show what the user did after each of ${steps} random steps`,
  () => takeWalk(seed, steps),
  120_000 + steps * 10_000,
);
