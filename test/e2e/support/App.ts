import type { Page } from '@playwright/test';

import type { Server } from './Server';

/** The dev entry in the browser. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly server: Server,
  ) {}

  /** Opens a path of src/navigation/linking.ts, signed in if `user` is given. */
  async open(path: string, user?: { token: string }): Promise<void> {
    if (user) await this.page.addInitScript(storeTokenOnce, user.token);
    await this.page.goto(this.server.urls.expo + path);
  }

  /** A cold start, which keeps only what the app has stored. */
  restart(): Promise<void> {
    return this.open('/');
  }

  goOffline(): Promise<void> {
    return this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }
}

/** Runs in the page at every load; a restart after signing out must stay signed out. */
function storeTokenOnce(token: string): void {
  if (location.protocol !== 'http:' || sessionStorage.getItem(token)) return;
  sessionStorage.setItem(token, 'stored');
  localStorage.setItem('secure:accessToken', token);
}
