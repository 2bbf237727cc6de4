export const CREATE_SYNC: string[] = [];
