import type { Translation } from '#domain/catalogue';
import type { errors as en } from '../en/errors';

export const errors: Translation<typeof en> = {
  offline: 'サーバーに接続できません。通信状況を確認して、もう一度お試しください。',
  timeout: 'サーバーからの応答がありません。もう一度お試しください。',
  broken: 'サーバーから正しい応答がありませんでした。しばらくしてから、もう一度お試しください。',
};
