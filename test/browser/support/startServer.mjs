import {createServer} from 'vite';

/** Serves the `npm run dev` page on a free port for all browser tests. */
const startServer = async () => {
  globalThis.devServer = await createServer({
    configFile: 'dev/web/vite.config.mjs',
    logLevel: 'warn',
    server: {port: 0, hmr: false},
  });
  await globalThis.devServer.listen();
  process.env.DEV_SERVER_URL = globalThis.devServer.resolvedUrls.local[0];
};

export default startServer;
