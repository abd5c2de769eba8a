import fc from 'fast-check';

fc.configureGlobal({ seed: 20270107, numRuns: 100 });
jest.setTimeout(120_000);
