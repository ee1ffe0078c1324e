import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the browser preview and serves it on a free loopback port. `development` keeps React's warnings. */
export async function startPreviewServer(
  mode: 'development' | 'production',
): Promise<PreviewServer> {
  process.env.NODE_ENV = mode;
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(join(tmpdir(), 'daily-rule-preview-'));
  const config = {
    configFile: join(__dirname, '../dev/vite.config.mts'),
    mode,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: mode === 'production' },
    preview: { host: '127.0.0.1', port: 0 },
  } as const;

  await build(config);
  const server = await preview(config);
  const { port } = server.httpServer.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close: async () => {
      await server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
