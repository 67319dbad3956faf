export const texting = {} as const;
