const MAX_BALANCE = 20_000_000;
const ALLOWANCE_PER_STEP = 400;

/** Matching was abandoned because too many interpretations of the input stayed open. */
export class WorkLimitError extends Error {}

/** A token bucket: it allows bursts of costly steps and keeps the total linear in the input. */
export class WorkBudget {
  private balance = MAX_BALANCE;

  startStep(): void {
    this.balance = Math.min(MAX_BALANCE, this.balance + ALLOWANCE_PER_STEP);
  }

  spendOperations(operationCount: number): void {
    if (operationCount > this.balance) throw new WorkLimitError('The work budget is exhausted.');
    this.balance -= operationCount;
  }
}
