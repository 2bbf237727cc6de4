import type {Database} from '@db/Database';
import {deleteDraft, selectDrafts, upsertDrafts} from '@db/queries/draftQueries';
import type {Draft} from '@domain/count/draft';

// Drafts are not synced, so writing one must not trigger a sync.
const WRITE_OPTIONS = {shouldNotify: false};

export class DraftService {
  private readonly pendingDrafts = new Map<string, Draft>();
  private isWriting = false;

  constructor(private readonly database: Database) {}

  /** The drafts that can be resumed, newest first. Obsolete ones are deleted. */
  async listDrafts(): Promise<Draft[]> {
    const drafts: Draft[] = [];
    for (const {draft, isObsolete} of await this.database.read(selectDrafts)) {
      if (isObsolete) {
        await this.deleteDraft(draft.id);
      } else {
        drafts.push(draft);
      }
    }
    return drafts;
  }

  /**
   * Of the versions that arrive during a write, only the last is written, by the call in progress.
   * A held stepper therefore cannot queue up writes ahead of Save.
   */
  async storeDraft(draft: Draft): Promise<void> {
    this.pendingDrafts.set(draft.id, draft);
    if (this.isWriting) {
      return;
    }
    this.isWriting = true;
    try {
      while (this.pendingDrafts.size > 0) {
        const drafts = [...this.pendingDrafts.values()];
        this.pendingDrafts.clear();
        await this.database.write(executor => upsertDrafts(executor, drafts), WRITE_OPTIONS);
      }
    } finally {
      this.isWriting = false;
    }
  }

  deleteDraft(draftId: string): Promise<void> {
    this.pendingDrafts.delete(draftId);
    return this.database.write(executor => deleteDraft(executor, draftId), WRITE_OPTIONS);
  }
}
