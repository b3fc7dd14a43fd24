import type { Endpoint, GbfsFile } from '@hvilina/types'
import * as GbfsService from '../../services/upkeep/gbfs/GbfsService'
import { type Controller, sendPacked } from '../controller'

export const read = (file: GbfsFile): Controller<Endpoint> => async (ctx, { res }) => {
  // The feed is open data: any web page may read it.
  res.set({ 'Access-Control-Allow-Origin': '*', 'Cross-Origin-Resource-Policy': 'cross-origin' })
  return sendPacked(await GbfsService.read(ctx, file))
}
