// All work that takes time: it has progress, Cancel and a result, and goes on whichever screen shows.
import { create } from 'zustand';
import { Cancelled } from '~/lib/async/scope';

/** Shaped like the options of the functions in `lib/`, so that it can be spread into them. */
export interface TaskContext<Progress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** One kind of task. At most one of a kind runs for each subject, which is usually an extraction's id. */
export interface TaskKind<Progress> {
  /**
   * Starts `work` and settles as it does. While it runs, a second call rejects with `Cancelled`, so a double tap
   * neither repeats the work nor handles its result twice.
   */
  run<Result>(
    subject: string,
    initial: Progress,
    work: (task: TaskContext<Progress>) => Promise<Result>,
  ): Promise<Result>;
  /** Lists work that `lib/` runs by itself. A null progress ends it. */
  track(subject: string, progress: Progress | null, cancel: () => Promise<unknown>): void;
  /** Cancels the subject's task, or all of this kind. Resolves once they write no more. */
  cancel(subject?: string): Promise<void>;
  /** Undefined unless it is running. */
  useProgress(subject: string): Progress | undefined;
  /** Whether a task of this kind is running, and passes `test` if one is given. */
  useIsRunning(test?: (subject: string, progress: Progress) => boolean): boolean;
}

interface Task {
  kind: symbol;
  subject: string;
  progress: unknown;
  /** A cancelled task leaves the screen at once, and this store once it has stopped. */
  isStopping: boolean;
  cancel(): Promise<unknown>;
}

const useTasks = create<Task[]>(() => []);

function replace(isOld: (task: Task) => boolean, next: Task | null): void {
  useTasks.setState((tasks) => [...tasks.filter((task) => !isOld(task)), ...(next ? [next] : [])], true);
}

async function cancelWhere(test: (task: Task) => boolean): Promise<void> {
  const tasks = useTasks.getState().filter(test);
  await Promise.allSettled(tasks.map((task) => task.cancel()));
}

export function cancelAllTasks(): Promise<void> {
  return cancelWhere(() => true);
}

export function useIsAnyTaskRunning(): boolean {
  return useTasks((tasks) => tasks.length > 0);
}

export function defineTask<Progress>(): TaskKind<Progress> {
  const kind = Symbol();
  const isFor = (subject?: string) => (task: Task) => task.kind === kind && (subject ?? task.subject) === task.subject;
  const running = (tasks: Task[]): Task[] => tasks.filter((task) => task.kind === kind && !task.isStopping);

  return {
    run(subject, initial, work) {
      const earlier = useTasks.getState().filter(isFor(subject));
      if (running(earlier).length) return Promise.reject(new Cancelled());
      const controller = new AbortController();
      const isThis = (task: Task): boolean => task.cancel === cancel;
      const update = (change: Partial<Task>): void =>
        useTasks.setState((tasks) => tasks.map((task) => (isThis(task) ? { ...task, ...change } : task)), true);
      const result = Promise.allSettled(earlier.map((task) => task.cancel()))
        .then(() => work({ signal: controller.signal, onProgress: (progress) => update({ progress }) }))
        .finally(() => replace(isThis, null));

      function cancel(): Promise<unknown> {
        update({ isStopping: true });
        controller.abort();
        return result;
      }

      replace(isThis, { kind, subject, progress: initial, isStopping: false, cancel });
      return result;
    },
    track: (subject, progress, cancel) =>
      replace(isFor(subject), progress === null ? null : { kind, subject, progress, isStopping: false, cancel }),
    cancel: (subject) => cancelWhere(isFor(subject)),
    useProgress: (subject) =>
      useTasks((tasks) => running(tasks).find(isFor(subject))?.progress as Progress | undefined),
    useIsRunning: (test = () => true) =>
      useTasks((tasks) => running(tasks).some((task) => test(task.subject, task.progress as Progress))),
  };
}
