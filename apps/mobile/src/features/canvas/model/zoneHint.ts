import { ERROR_MESSAGES } from '@halfsies/shared';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { showNotice } from '#shared/model';

export function showZoneHint(): void {
  showNotice(ERROR_MESSAGES.wrong_zone, 'hint');
  void notificationAsync(NotificationFeedbackType.Warning);
}
