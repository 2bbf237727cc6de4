export const CREATE_INSIGHTS_INDEXES: string[] = [];
