/** Android lists these in its settings, where each can be turned off. */
export type Channel = 'surveys' | 'reminders';

export interface LocalNotification {
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** When it is due, by the clock that `alignClock` describes. */
  at: number;
}

/** Android reports `denied` before the first request too. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  /**
   * Takes the server's lead over the device's clock, and gives the lead of the clock that delivers notifications.
   * A phone delivers by its own. A browser follows the server's, so that moving the demo's clock delivers them.
   */
  alignClock(serverLeadMs: number): number;
  /** Makes or renames the channels, which must come before anything is scheduled on them. */
  nameChannels(names: Record<Channel, string>): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False while Android withholds exact alarms. It then delivers up to an hour late, or later when it saves battery. */
  arePunctual(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Replaces any with the same id. One that is already due shows at once. */
  schedule(notification: LocalNotification): Promise<void>;
  ids(): Promise<{ scheduled: string[]; showing: string[] }>;
  /** Whether scheduled or showing. */
  cancel(ids: string[]): Promise<void>;
  /** Also reports a tap from before the listener was there, such as the one that started the app. */
  onTap(listener: (id: string) => void): () => void;
}
