import { PORTS, PREVIEW_URL } from '../start/addresses';
import { checkPortsAreFree, StartupError } from '../start/checks';
import { createPreviewCommand, runCommands } from '../start/commands';
import { createDemoEvent } from './demoEvent';
import { writeDemoFiles } from './demoFiles';
import { startMemoryServer } from './server';

async function startWithMemoryServer(): Promise<void> {
  const { API_PORT, PREVIEW_PORT } = PORTS;
  await checkPortsAreFree({ API_PORT, PREVIEW_PORT });

  const state = createDemoEvent();
  const server = await startMemoryServer({
    port: API_PORT,
    states: [state],
    corsOrigins: [PREVIEW_URL],
  });
  try {
    await writeDemoFiles(state, server.url);
    console.log(`\n${state.event.name} is served from memory at ${server.url}.`);
    console.log(
      `Open ${PREVIEW_URL} for the app, its device codes and its PIN. Ctrl-C stops both.\n`,
    );
    await runCommands([createPreviewCommand(server.url)]);
  } finally {
    await server.stop();
  }
}

startWithMemoryServer().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
