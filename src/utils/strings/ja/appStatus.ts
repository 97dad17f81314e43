import type { Translation } from '#domain/catalogue';
import type { appStatus as en } from '../en/appStatus';

export const appStatus: Translation<typeof en> = {
  update: {
    screen: '更新のお願い',
    title: 'アプリを更新してください',
    message: '待ち時間の確認やアンケートには、更新が必要です。カルテは今も使え、更新後も残ります。',
    action: '更新する',
  },
  dismiss: 'お知らせを閉じる',
  version: 'バージョン {{version}}',
};
