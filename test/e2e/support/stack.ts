import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PYTHON_PATH, REPOSITORY_DIRECTORY } from './paths';

type ServiceName = 'api' | 'expo' | 'console' | 'payments' | 'openid' | 'drivers';

/** What `dev.stack.run_temporary` prints. */
export type StackDescription = {
  urls: Record<ServiceName, string>;
  environment: Record<string, string>;
};

export type RunningStack = { description: StackDescription; stop: () => Promise<void> };

export async function startStack(): Promise<RunningStack> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.stack.run_temporary'], {
    cwd: REPOSITORY_DIRECTORY,
    // The tests know the places and distances of the sample city.
    env: { ...process.env, OSM_EXTRACT_PATH: '', TQDM_DISABLE: '1' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = async () => {
    child.stdin.end();
    await exit;
  };
  for await (const line of createInterface(child.stdout)) {
    return { description: JSON.parse(line) as StackDescription, stop };
  }
  const [exitCode] = (await exit) as [number];
  throw new Error(`dev.stack.run_temporary exited with status ${exitCode} before it was ready`);
}

/** Passes the stacks from the global setup to the workers, which inherit its environment. */
export function publishStacks(stacks: RunningStack[]): void {
  process.env.HUMULA_TEST_STACKS = JSON.stringify(stacks.map((stack) => stack.description));
}

export function getStack(parallelIndex: number): StackDescription {
  const stacks = JSON.parse(process.env.HUMULA_TEST_STACKS ?? '[]') as StackDescription[];
  const stack = stacks[parallelIndex];
  if (!stack) throw new Error(`No stack was started for parallelIndex ${parallelIndex}`);
  return stack;
}
