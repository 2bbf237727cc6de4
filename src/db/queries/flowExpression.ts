/**
 * SQL for the signed amount that a transaction moves into a set of containers. `createCondition`
 * returns the SQL that tests a container id column for membership in that set. The flow is 0 for an
 * undone transaction, an exchange and a transfer within the set. For a recount it is the difference
 * that was found.
 */
function createFlowExpression(createCondition: (columnName: string) => string): string {
  return `IIF(undone, 0, total_minor * (
    IIF(${createCondition('target_container_id')}, 1, 0) -
    IIF(${createCondition('source_container_id')}, 1, 0)
  ))`;
}

/** The flow across all live containers. It searches the deleted ones, which are usually fewer. */
export const FLOW_EXPRESSION = createFlowExpression(
  columnName => `${columnName} IS NOT NULL
    AND ${columnName} NOT IN (SELECT id FROM containers WHERE deleted_at IS NOT NULL)`,
);

/** The flow into the container of a `container_transactions` row. */
export const CONTAINER_FLOW_EXPRESSION = createFlowExpression(
  columnName => `${columnName} = container_id`,
);
