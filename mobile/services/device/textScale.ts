/** A phone enlarges text by itself, so the app adds nothing. */
export const addedTextScale: number = 1;
