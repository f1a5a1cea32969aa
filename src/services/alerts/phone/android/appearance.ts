import { AndroidVisibility, type NotificationAndroid } from 'react-native-notify-kit';
import { lightColors } from '@/theme/colors';

/** The library reads a title and a body as HTML. */
export const escapeHtml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export const appearance: NotificationAndroid = {
  // The drawable that the expo-notifications plugin makes.
  smallIcon: 'notification_icon',
  color: lightColors.primary,
  visibility: AndroidVisibility.PUBLIC,
  // Safe from "Clear all".
  ongoing: true,
};
