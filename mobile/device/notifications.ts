import { noticeSchema } from '@hvilina/types/driver'
import * as Notifications from 'expo-notifications'
import { translate } from '@/lang/i18n'
import type { LocalNotifications } from '@/ports'

const CHANNEL = 'notices'

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
})

const ask = async (): Promise<void> => {
  // Android asks the user only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: translate('menu.inbox'), importance: Notifications.AndroidImportance.HIGH })
  await Notifications.requestPermissionsAsync()
}

let asked: Promise<void> | undefined

const notifications: LocalNotifications = {
  // Once a launch: on Android asking sends the app to the background, and Profile looks again at each return.
  requestPermission: async () => {
    await (asked ??= ask())
    return (await Notifications.getPermissionsAsync()).granted
  },
  show: async (notice) => {
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: { title: notice.title, body: notice.body, data: notice },
      trigger: { channelId: CHANNEL },
    })
  },
  onOpen: (handler) => {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const notice = noticeSchema.safeParse(response?.notification.request.content.data).data
      if (notice) {
        Notifications.clearLastNotificationResponse()
        handler(notice)
      }
    }
    open(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    return () => subscription.remove()
  },
}

export default notifications
