import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { promisify } from 'node:util';

import { JsonClient } from './JsonClient';
import { PYTHON_PATH, REPOSITORY_DIRECTORY } from './paths';
import type { StackDescription } from './stack';

const PUBLISHABLE_KEY = 'test-publishable-key';

export const generatePhoneNumber = () => `+96655${randomInt(1_000_000, 10_000_000)}`;

/** A worker's stack: the API, the dev console and the stand-ins. */
export class Server {
  readonly urls: StackDescription['urls'];
  readonly console: JsonClient;
  /** The control API of test/fake_payments. */
  readonly payments: JsonClient;

  constructor(private readonly stack: StackDescription) {
    this.urls = stack.urls;
    this.console = new JsonClient(stack.urls.console);
    this.payments = new JsonClient(`${stack.urls.payments}/control`);
  }

  readLatestSms(phone: string): Promise<{ code: string; text: string }> {
    return this.console.get(`/sms/latest?phone=${encodeURIComponent(phone)}`);
  }

  async tokenizeCard(number: string): Promise<string> {
    const provider = new JsonClient(this.urls.payments, {
      Authorization: `Bearer ${PUBLISHABLE_KEY}`,
    });
    return (await provider.post<{ token: string }>('/tokens', { number })).token;
  }

  async runPeriodicTasks(): Promise<void> {
    await this.console.post('/tasks/run');
  }

  /** Runs an operations command, such as `runCommand('audit')`, and returns its output. */
  async runCommand(...commandArguments: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(
      PYTHON_PATH,
      ['-m', 'flask', '--app=dev.stack.entry:app', ...commandArguments],
      { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, ...this.stack.environment } },
    );
    return stdout;
  }

  async stopApi(): Promise<void> {
    await this.console.post('/api/stop');
  }

  async startApi(): Promise<void> {
    await this.console.post('/api/start');
  }

  /** Undoes the faults that an earlier test injected. */
  async restoreDefaults(): Promise<void> {
    await Promise.all([
      this.startApi(),
      this.console.post('/routing/faults'),
      this.payments.delete('/faults'),
      this.payments.put('/webhooks'),
    ]);
  }
}
