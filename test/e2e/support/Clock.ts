import { type BrowserContext, expect, type Request } from '@playwright/test';

import type { Server } from './Server';

/** The clocks of the server and the browser, which run at normal speed and jump together. */
export class Clock {
  private readonly pendingRequests = new Set<Request>();

  constructor(
    private readonly server: Server,
    private readonly context: BrowserContext,
  ) {
    context.on('request', (request) => {
      if (request.url().startsWith(server.urls.api)) this.pendingRequests.add(request);
      // A request that a navigation interrupts reports no end.
      if (request.isNavigationRequest()) this.pendingRequests.clear();
    });
    context.on('requestfinished', (request) => this.pendingRequests.delete(request));
    context.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Earlier tests have moved the server's clock forward. */
  async synchronizeBrowser(): Promise<void> {
    const { now } = await this.server.console.get<{ now: string }>('/clock');
    await this.context.clock.install({ time: now });
  }

  /** Jumps forward, then lets the server apply the deadlines that have passed. */
  async advanceSeconds(seconds: number): Promise<void> {
    // The jump would time out a request in progress.
    await expect.poll(() => this.pendingRequests.size, 'pending API requests').toBe(0);
    await this.server.console.post('/clock/advance', { seconds });
    await this.context.clock.fastForward(seconds * 1000);
    await this.server.runPeriodicTasks();
  }
}
