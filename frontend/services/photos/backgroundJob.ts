import { ApiError } from '@/services/api/client';
import { logError, runInBackground } from '@/services/logger';

const FAILURE_RETRY_DELAY_MS = 60_000;

/** Resolves to the delay in milliseconds before its next run, or to null when no work is left. */
type JobTask = () => Promise<number | null>;

/** Runs a task on request, one run at a time, and again a minute after a failure. */
export class BackgroundJob {
  private state: 'idle' | 'running' | 'rerunRequested' = 'idle';
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly name: string,
    private readonly task: JobTask,
    private readonly disposalSignal: AbortSignal,
  ) {
    disposalSignal.addEventListener('abort', () => clearTimeout(this.timeout));
  }

  /** Requests during a run are merged into one further run. */
  readonly requestRun = (): void => {
    if (this.disposalSignal.aborted) return;
    if (this.state === 'idle') runInBackground(this.name, this.run());
    else this.state = 'rerunRequested';
  };

  private async run(): Promise<void> {
    clearTimeout(this.timeout);
    this.state = 'running';
    this.finishRun(await this.task().catch((error: unknown) => this.handleFailure(error)));
  }

  private handleFailure(error: unknown): number {
    const isExpected = error instanceof ApiError || this.disposalSignal.aborted;
    if (!isExpected) logError(this.name, error);
    return FAILURE_RETRY_DELAY_MS;
  }

  private finishRun(delayMs: number | null): void {
    const isRerunRequested = this.state === 'rerunRequested';
    this.state = 'idle';
    if (this.disposalSignal.aborted) return;
    if (isRerunRequested) this.requestRun();
    else if (delayMs !== null) this.timeout = setTimeout(this.requestRun, delayMs);
  }
}
