import type { OFFICE_BASE } from '@hvilina/types'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

// Node loads this file's imports, and can't run our packages' TypeScript. The type keeps the two equal.
const base: typeof OFFICE_BASE = '/admin/'

export default defineConfig({
  base,
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // In production the backend serves these pages itself. Here every path outside them is passed on to it.
  server: { proxy: { [`^(?!${base}|/$)`]: process.env.BACKEND_URL ?? 'http://127.0.0.1:4000' } },
  // An inlined font would need `data:` in the content security policy.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
})
