import { NotificationsScreen } from "@/screens/notifications/notifications-screen";

export const NOTIFICATION_ROUTES = { Notifications: NotificationsScreen };
