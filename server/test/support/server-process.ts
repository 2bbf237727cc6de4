import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {SERVER_DIRECTORY} from '../../scripts/support/dev-environment';
import {waitUntil} from './wait-until';

const LISTENING_PATTERN = /Listening on port (\d+)/;

/** Runs the production entry point in a child process, on a loopback port that the OS assigns. */
export class ServerProcess {
  /** Everything written to stdout and stderr since the last start. */
  output = '';
  private port = '0';
  private child?: ChildProcess;

  constructor(private readonly databaseUrl: string) {}

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** A restart listens on the port of the first start. */
  async start(): Promise<void> {
    const child = spawn(process.execPath, ['--require', 'ts-node/register', 'src/main.ts'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        HOST: '127.0.0.1',
        PORT: this.port,
        LOG_LEVEL: 'info',
        REGISTRATIONS_PER_MINUTE: '10000',
      },
    });
    this.child = child;
    this.output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => (this.output += chunk));
    }

    await waitUntil(
      'the server listens',
      () => !this.isRunning || LISTENING_PATTERN.test(this.output),
    );
    const port = LISTENING_PATTERN.exec(this.output)?.[1];
    if (!port) {
      throw new Error(`The server exited during startup:\n${this.output}`);
    }
    this.port = port;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child && this.isRunning) {
      this.child.kill(signal);
      await once(this.child, 'close');
    }
  }
}
