import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

const HOST = '127.0.0.1';
const UNPRIVILEGED_USER = 'nobody';

const runProgram = promisify(execFile);

async function readOutput(program: string, programArguments: string[]) {
  return (await runProgram(program, programArguments)).stdout.trim();
}

/** PostgreSQL refuses to run as root. Any other user runs it directly. */
async function getClusterOwner() {
  if (process.getuid?.() !== 0) return null;
  return {
    uid: Number(await readOutput('id', ['-u', UNPRIVILEGED_USER])),
    gid: Number(await readOutput('id', ['-g', UNPRIVILEGED_USER])),
  };
}

export interface TemporaryCluster {
  url: string;
  start(): Promise<void>;
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  crash(): Promise<void>;
}

/** Runs `operation` with a new PostgreSQL cluster on a free loopback port, then deletes it. */
export async function runWithTemporaryCluster<Result>(
  operation: (cluster: TemporaryCluster) => Promise<Result>,
) {
  const binaryDirectory = await readOutput('pg_config', ['--bindir']);
  const owner = await getClusterOwner();
  const port = await getPort({ host: HOST });
  const directory = await mkdtemp(join(tmpdir(), 'gateline-cluster-'));
  let isRunning = false;

  async function runTool(name: string, toolArguments: string[]) {
    await runProgram(join(binaryDirectory, name), ['--pgdata=data', ...toolArguments], {
      cwd: directory,
      ...owner,
    });
  }

  const cluster: TemporaryCluster = {
    url: `postgresql://postgres@${HOST}:${port}/postgres`,
    async start() {
      const settings = `-h ${HOST} -p ${port} -k ''`;
      await runTool('pg_ctl', ['start', '--log=server.log', `--options=${settings}`]);
      isRunning = true;
    },
    async crash() {
      await runTool('pg_ctl', ['stop', '--mode=immediate']);
      isRunning = false;
    },
  };

  try {
    if (owner) await chown(directory, owner.uid, owner.gid);
    await runTool('initdb', [
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--locale=C',
    ]);
    await cluster.start();
    return await operation(cluster);
  } finally {
    if (isRunning) await cluster.crash();
    await rm(directory, { recursive: true });
  }
}
