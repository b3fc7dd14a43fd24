import { rm } from 'node:fs/promises'
import path from 'node:path'
import { build, type Plugin } from 'esbuild'

const backend = path.join(import.meta.dirname, '..')

/** Our own packages are TypeScript source, so they go into the bundle. Every other one is loaded from node_modules. */
const onlyOurCode: Plugin = {
  name: 'only-our-code',
  setup: ({ onResolve }) => onResolve({ filter: /^[^./]/ }, ({ path: name }) => ({ external: !name.startsWith('@hvilina/') })),
}

await rm(path.join(backend, 'dist'), { recursive: true, force: true })
await build({
  absWorkingDir: backend,
  entryPoints: ['./src/index.ts', './src/choreThread.ts', './src/setup/*.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [onlyOurCode],
})
