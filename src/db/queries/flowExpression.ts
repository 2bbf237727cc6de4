/**
 * SQL for the signed amount that a transaction moves into `containerIdsSql`, a parenthesized list
 * or subquery of container ids. It is 0 for an undone transaction, an exchange and a transfer
 * between two of those containers. For a recount it is the difference that was found.
 */
export function createFlowExpression(containerIdsSql: string): string {
  return `IIF(undone, 0, total_minor * (
    IIF(target_container_id IN ${containerIdsSql}, 1, 0) -
    IIF(source_container_id IN ${containerIdsSql}, 1, 0)
  ))`;
}

/** A transaction's signed flow across all live containers. */
export const FLOW_EXPRESSION = createFlowExpression(
  '(SELECT id FROM containers WHERE deleted_at IS NULL)',
);
