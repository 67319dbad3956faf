export const birthdays = {} as const;
