import { baseMapApi, carImportApi, damageApi, GBFS_FILES, gbfsApi, helpApi, officeCarApi, officeZoneApi, todayApi } from '@hvilina/types'
import * as baseMapController from '../controllers/upkeep/baseMapController'
import * as carImportController from '../controllers/upkeep/carImportController'
import * as damageController from '../controllers/upkeep/damageController'
import * as fleetController from '../controllers/upkeep/fleetController'
import * as gbfsController from '../controllers/upkeep/gbfsController'
import * as todayController from '../controllers/upkeep/todayController'
import * as zoneController from '../controllers/upkeep/zoneController'
import { anyone, evenIfBlocked } from '../middlewares/guards'
import staff from '../middlewares/staff'
import { route } from './route'

export default [
  route(helpApi.knownDamage, evenIfBlocked, damageController.listForDriver),
  ...GBFS_FILES.map((file) => route(gbfsApi[file], anyone, gbfsController.read(file))),

  route(todayApi.figures, staff('overview'), todayController.figures),
  route(todayApi.attention, staff('overview'), todayController.attention),
  route(todayApi.attentionCount, staff('overview'), todayController.attentionCount),
  route(todayApi.closeAlert, staff('overview'), todayController.closeAlert),

  route(officeCarApi.list, staff('overview'), fleetController.list),
  route(officeCarApi.spots, staff('overview'), fleetController.spots),
  route(officeCarApi.read, staff('overview'), fleetController.read),
  route(officeCarApi.add, staff('fleet'), fleetController.add),
  route(officeCarApi.edit, staff('fleet'), fleetController.edit),
  route(officeCarApi.hold, staff('fleet'), fleetController.hold),
  route(officeCarApi.command, staff('fleet'), fleetController.command),
  route(officeCarApi.custody, staff('drivers'), fleetController.custody),

  route(carImportApi.template, staff('fleet'), carImportController.template),
  route(carImportApi.preview, staff('fleet'), carImportController.preview),
  route(carImportApi.run, staff('fleet'), carImportController.run),

  route(damageApi.list, staff('overview'), damageController.list),
  route(damageApi.record, staff('fleet'), damageController.record),
  route(damageApi.accept, staff('fleet'), damageController.accept),
  route(damageApi.dismiss, staff('fleet'), damageController.dismiss),
  route(damageApi.repair, staff('fleet'), damageController.repair),

  route(officeZoneApi.add, staff('fleet'), zoneController.add),
  route(officeZoneApi.edit, staff('fleet'), zoneController.edit),
  route(officeZoneApi.remove, staff('fleet'), zoneController.remove),
  route(officeZoneApi.preview, staff('fleet'), zoneController.preview),
  route(officeZoneApi.import, staff('fleet'), zoneController.importAll),
  route(officeZoneApi.export, staff('overview'), zoneController.exportAll),

  route(baseMapApi.read, staff('overview'), baseMapController.read),
  route(baseMapApi.setSource, staff('fleet'), baseMapController.setSource),
  route(baseMapApi.uploadLayer, staff('fleet'), baseMapController.uploadLayer),
  route(baseMapApi.removeLayer, staff('fleet'), baseMapController.removeLayer),
]
