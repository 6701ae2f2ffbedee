import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

/** Bundled, so that the installed package needs no workspace. PGlite keeps its WebAssembly beside it. */
export async function buildServer() {
  await build({
    entryPoints: {
      cli: 'backend/src/cli.ts',
      passwordWorker: 'backend/src/auth/passwordWorker.js',
    },
    outdir: 'dist',
    define: {
      'process.env.BUILT_MIGRATIONS': '"./migrations"',
      'process.env.BUILT_WEB': '"./web"',
    },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['@electric-sql/pglite'],
    // The bundled CommonJS libraries call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
  await rm('dist/migrations', { recursive: true, force: true });
  await cp('backend/migrations', 'dist/migrations', { recursive: true });
}
