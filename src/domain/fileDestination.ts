/** The system's save dialog or its share sheet. */
export type FileDestination = 'save' | 'share';
