import fc from 'fast-check';

// One seed everywhere, so that a failure repeats. PROPERTY_SEED explores others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270106) });
