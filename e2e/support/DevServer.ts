import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import createClient from 'openapi-fetch';

import type { Money, Profile } from '@/services/api';
import type { paths } from '@/services/api/schema';

import { SERVER_BINARY_PATH } from './buildArtifacts';

export const PIN = '246810';
const URL_LINE_PATTERN = /^Tidewire dev server: (\S+)\n/m;

export type TestUser = { token: string; profile: Profile };
type UserOptions = { displayName?: string; homeCountry?: string; balances?: Money[] };

/** A `server/dev` process on its own database, which it drops when it stops. */
export class DevServer {
  output = '';
  url = '';

  private constructor(private readonly child: ChildProcess) {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk: Buffer) => (this.output += chunk.toString()));
    }
  }

  static async start(isSeeded: boolean): Promise<DevServer> {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///postgres');
    databaseUrl.pathname = `/tidewire_e2e_${randomUUID().replaceAll('-', '')}`;
    const child = spawn(SERVER_BINARY_PATH, [`-seed=${isSeeded}`, '-temporary-database'], {
      cwd: 'server',
      env: {
        ...process.env,
        // The kernel assigns the port when the server binds it, so parallel tests cannot share one.
        HTTP_ADDRESS: '127.0.0.1:0',
        DATABASE_URL: databaseUrl.href,
        FILES_DIRECTORY: '../test-results/files',
        PIN_HASH_MEMORY_KIB: '8',
        PIN_HASH_ITERATIONS: '1',
      },
    });
    const server = new DevServer(child);
    await expect
      .poll(() => server.checkReadiness(), { timeout: 60_000, intervals: [50] })
      .toBe(true);
    return server;
  }

  private async checkReadiness(): Promise<boolean> {
    if (this.child.exitCode !== null) throw new Error(`dev server exited:\n${this.output}`);
    this.url = URL_LINE_PATTERN.exec(this.output)?.[1] ?? '';
    return this.url !== '' && (await fetch(`${this.url}/health/ready`)).ok;
  }

  async stop(): Promise<void> {
    if (this.child.kill()) await once(this.child, 'exit');
  }

  /** Calls one of the `/dev` control routes: a POST with `body`, a GET without. */
  async callControl<Result = void>(path: string, body?: object): Promise<Result> {
    const response = await fetch(
      `${this.url}/dev${path}`,
      body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    const text = await response.text();
    if (!response.ok) throw new Error(`/dev${path} failed: status=${response.status} ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  createUser(options: UserOptions = {}): Promise<TestUser> {
    return this.callControl('/users', {
      displayName: 'Maya Santos',
      homeCountry: 'DE',
      pin: PIN,
      ...options,
    });
  }

  /** Starts another session of an existing user, such as a seeded one. */
  createSession(handle: string): Promise<TestUser> {
    return this.callControl('/sessions', { handle });
  }

  createApiClient({ token }: { token: string }) {
    return createClient<paths>({
      baseUrl: this.url,
      headers: { Authorization: `Bearer ${token}`, 'X-Payment-Pin': PIN },
    });
  }

  async readLatestCode(): Promise<string> {
    const messages = await this.callControl<{ text: string }[]>('/inbox');
    const code = messages.at(-1)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error('the latest inbox message has no 6-digit code');
    return code;
  }

  advanceClock(seconds: number): Promise<void> {
    return this.callControl('/clock/advance', { seconds });
  }

  runJobs(): Promise<void> {
    return this.callControl('/jobs/run', {});
  }
}
