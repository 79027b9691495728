import fc from 'fast-check';

const DEFAULT_SEED = 20270512;

// A fixed seed makes a failure reproducible. Set PROPERTY_SEED to explore other inputs.
fc.configureGlobal({seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED)});
