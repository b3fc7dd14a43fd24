import { createRequire } from 'node:module'
import path from 'node:path'
import { palettes, type Scheme } from '@hvilina/theme'
import { build } from 'esbuild'
import express, { Router } from 'express'
import { ROOT } from '../settings'

const HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Hvilina dev console</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="base.css">
<link rel="stylesheet" href="consolePage.css">
<script defer src="consolePage.js"></script>`

const variablesOf = (scheme: Scheme): string =>
  `:root { ${Object.entries(palettes[scheme]).map(([name, colour]) => `--${name}: ${colour};`).join(' ')} color-scheme: ${scheme} }`

/** The theme, the typeface and Leaflet's own styles. The browser app links it too, since Metro bundles no file that CSS refers to. */
const BASE_CSS = `@import 'manrope/wght.css';
@import 'leaflet/leaflet.css';
:root { --font: 'Manrope Variable', sans-serif }
${variablesOf('light')}
@media (prefers-color-scheme: dark) { ${variablesOf('dark')} }`

const folderOf = (file: string): string => path.dirname(createRequire(import.meta.url).resolve(file))

const bundle = async (fileName: string): Promise<string | undefined> => {
  const entryPoints = [path.join(ROOT, 'dev/browser/consolePage.tsx')]
  const { outputFiles } = await build({ entryPoints, bundle: true, minify: true, write: false, outdir: ROOT })
  return outputFiles.find((file) => path.basename(file.path) === fileName)?.text
}

/** The console's own page, bundled when it is asked for. */
const page: Router = Router()
  .get('/', (_req, res) => res.send(HTML))
  .get('/base.css', (_req, res) => res.type('css').send(BASE_CSS))
  .get(['/consolePage.js', '/consolePage.css'], async (req, res) => res.type(path.extname(req.path)).send(await bundle(req.path.slice(1))))
  .use('/manrope', express.static(folderOf('@fontsource-variable/manrope/wght.css')))
  .use('/leaflet', express.static(folderOf('leaflet/dist/leaflet.css')))

export default page
