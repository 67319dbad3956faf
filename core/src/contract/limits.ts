const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MB,
  photoBytes: 5 * MB,
  photoMegapixels: 64,
  /** A progressive picture is held whole while it is decoded. */
  progressiveMegapixels: 16,
  photoSidePixels: 20_000,
  importBytes: 20 * MB,
  importUnzippedBytes: 100 * MB,
  marksPerRequest: 5000,
  studentsPerList: 25_000,
  rulesPerGroup: 50,
  valuesPerRule: 1000,
  groupNesting: 10,
  trendYears: 10,
  nameLength: 100,
  longTextLength: 5000,
  guests: 100_000,
  failedSignIns: 10,
  failedSignInMinutes: 15,
} as const;

/** A limit as a message writes it: 5,000. */
export const inFigures = (limit: number): string => limit.toLocaleString('en-US');
