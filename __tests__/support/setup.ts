import fc from 'fast-check';

// A ceiling for a busy machine. No test asserts on speed.
jest.setTimeout(120_000);
fc.configureGlobal({ seed: 20270106 });

// Node 20 gives these only to its main context. Playwright needs them to act inside a frame.
Symbol.dispose ??= Symbol.for('nodejs.dispose');
Symbol.asyncDispose ??= Symbol.for('nodejs.asyncDispose');
