export const CREATE_HISTORY_INDEXES: string[] = [];
