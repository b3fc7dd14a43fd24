import path from 'node:path'
import { OFFICE_BASE } from '@hvilina/types'
import express, { type Response, Router } from 'express'
import { contentSecurityPolicy } from 'helmet'

const policy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ['\'self\''],
    // MUI writes its styles into the page, and map tiles come from whichever server the operator names.
    styleSrc: ['\'self\'', '\'unsafe-inline\''],
    imgSrc: ['\'self\'', 'data:', 'https:'],
    objectSrc: ['\'none\''],
    baseUri: ['\'none\''],
    formAction: ['\'none\''],
    frameAncestors: ['\'none\''],
  },
})

// The name of an asset holds a hash of its content.
const cacheForGood = (res: Response): Response => res.setHeader('Cache-Control', 'public, max-age=31536000, immutable')

/** Serves the built back office. Every address of it gets the same page, whose script does the routing. */
const officePages = (root: string): Router => Router({ strict: true })
  .get(['/', OFFICE_BASE.slice(0, -1)], (_req, res) => res.redirect(OFFICE_BASE))
  .use(`${OFFICE_BASE}assets`, express.static(path.join(root, 'assets'), { setHeaders: cacheForGood }), (_req, _res, next) => next('router'))
  .get(`${OFFICE_BASE}{*page}`, policy, (_req, res) => res.sendFile('index.html', { root }))

export default officePages
