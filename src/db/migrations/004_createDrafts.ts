export const CREATE_DRAFTS: string[] = [];
