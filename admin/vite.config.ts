import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
// By path: Vite leaves a package in its config to Node, which can't run TypeScript.
import { OFFICE_BASE } from '../packages/hvilina-types/src'

export default defineConfig({
  base: OFFICE_BASE,
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // In production the backend serves these pages itself. Here every path outside them is passed on to it.
  server: { proxy: { [`^(?!${OFFICE_BASE}|/$)`]: process.env.BACKEND_URL ?? 'http://127.0.0.1:4000' } },
  // An inlined font or icon would need `data:` in the content security policy.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
})
