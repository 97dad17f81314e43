import type { NotificationBannersView } from './NotificationBanners.types';

/** A phone's system draws them. */
export const NotificationBanners: NotificationBannersView = () => null;
