import type { ReactElement } from 'react';

export type NotificationBannersView = () => ReactElement | null;
