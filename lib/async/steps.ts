import { pacer } from './pacer';

const STEPS_MS = 2;

/** Long work that needs no waiting, written once as a generator. It yields wherever it may be paused. */
export type Steps<Result> = Generator<unknown, Result>;

/** Does the work in one go, for inputs that are small or away from the app's own thread. */
export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Does the work with pauses in which the screen is drawn. Throws once cancelled. */
export async function paced<Result>(steps: Steps<Result>, signal?: AbortSignal): Promise<Result> {
  const pace = pacer(signal);
  for (;;) {
    // An `await` costs more than most steps.
    for (const end = Date.now() + STEPS_MS; Date.now() < end;) {
      const step = steps.next();
      if (step.done) return step.value;
    }
    await pace();
  }
}

/** `items.map(convert)`, with each item a step. */
export function* mapInSteps<Item, Result>(items: Iterable<Item>, convert: (item: Item) => Result): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) yield results.push(convert(item));
  return results;
}
