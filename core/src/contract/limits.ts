const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MB,
  photoBytes: 5 * MB,
  importBytes: 20 * MB,
  importUnzippedBytes: 100 * MB,
  marksPerRequest: 5000,
  rulesPerGroup: 50,
  groupNesting: 10,
  trendYears: 10,
  nameLength: 100,
  longTextLength: 5000,
  guests: 100_000,
  failedSignIns: 10,
  failedSignInMinutes: 15,
} as const;
