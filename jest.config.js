// Everything that runs on Node. The phone app has its own Jest project in mobile/.
export default {
  roots: ['packages', 'backend', 'dev', 'test'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  testTimeout: 60_000,
  // Each worker keeps a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1GB',
}
