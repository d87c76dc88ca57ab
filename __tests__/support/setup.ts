import fc from 'fast-check';

// A ceiling for a busy machine. No test asserts on speed.
jest.setTimeout(120_000);
fc.configureGlobal({ seed: 20270106 });
