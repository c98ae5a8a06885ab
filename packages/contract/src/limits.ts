export const limits = {
  machinesPerAccount: 25_000,
  machinesPerAgent: 5_000,
  reportsPerFrame: 500,
  /** For one socket frame or one request body. */
  messageBytes: 1024 * 1024,
  readingsPerList: 64,
  poolProfilesPerAccount: 200,
  destinationsPerAccount: 10,
  poolsPerProfile: 3,
  schedulesPerMachine: 100,
  apiTokensPerAccount: 20,
  importRows: 1_000_000,
  serial: { min: 8, max: 32 },
  machineName: { min: 1, max: 40 },
  ratedPowerW: { min: 1, max: 50_000 },
  worker: { min: 1, max: 64 },
  password: { min: 12, max: 128 },
} as const;
