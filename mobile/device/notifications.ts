import { noticeSchema } from '@hvilina/types'
import * as Notifications from 'expo-notifications'
import { translate } from '@/lang/i18n'
import type { LocalNotifications } from '@/ports'

const CHANNEL = 'notices'

// Without a handler, nothing shows while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
})

const notifications: LocalNotifications = {
  requestPermission: async () => {
    // Android asks the user only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: translate('menu.inbox'),
      importance: Notifications.AndroidImportance.HIGH,
    })
    return (await Notifications.requestPermissionsAsync()).granted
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
