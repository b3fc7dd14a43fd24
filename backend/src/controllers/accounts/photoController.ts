import { type officePhotoApi, type Operator, photoApi } from '@hvilina/types'
import type { Driver } from '../../models/accounts/sessionModel'
import * as PhotoService from '../../services/accounts/PhotoService'
import type { Controller, Sender } from '../controller'

const sendJpeg = (jpeg: Buffer): Sender => (res) => res.type(photoApi.download.download).send(jpeg)

export const upload: Controller<typeof photoApi.upload, Driver> = (ctx, { caller, file }) => PhotoService.upload(ctx, caller.id, file)

export const download: Controller<typeof photoApi.download, Driver> = async (ctx, { caller, params }) =>
  sendJpeg(await PhotoService.readOwn(ctx, caller.id, params.id))

export const downloadAsStaff: Controller<typeof officePhotoApi.download, Operator> = async (ctx, { caller, params }) =>
  sendJpeg(await PhotoService.readAsStaff(ctx, caller.role, params.id))
