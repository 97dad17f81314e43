import type { Translation } from '#domain/catalogue';
import type { errors as source } from '../en/errors';

export const errors: Translation<typeof source> = {
  invalid_input: '入力内容を受け付けられませんでした。ご確認のうえ、もう一度お試しください。',
  unauthenticated: 'ログアウトされました。もう一度ログインしてください。',
  email_unverified: 'メールアドレスが確認されていません。新しいリンクでログインし直してください。',
  not_found: 'お探しの情報は見つかりませんでした。',
  rate_limited: 'アクセスが集中しています。1分ほど待ってからお試しください。',
  update_required: 'ご利用には、アプリの更新が必要です。',
  request_timeout: '通信に時間がかかっています。電波の良い場所でもう一度お試しください。',
  bad_barcode: '来店チケットのコードではありません（例：AB12-20270131-045）。',
  unknown_store: 'このチケットの店舗が見つかりません',
  inactive_store: 'このチケットの店舗は現在ご利用いただけません',
  not_today: '本日のチケットではありません。チケットはご来店当日に読み取ってください。',
  unknown_ticket:
    '店舗の券売機でこのチケットの発行を確認できません。コードが正しい場合は、本日中にもう一度お試しください。コードはアンケート画面に残ります。',
  ticket_used: 'このチケットは使用済みです',
  addedAsOwn: 'このチケットは、すでにご本人のカットとして登録されていました。あとから変更はできません。',
  addedAsChild:
    'このチケットは、すでにお子さまのカット（{{ageBand}}）として登録されていました。あとから変更はできません。',
  daily_limit: '読み取れるチケットは1日{{limit}}枚までです',
  too_many_refusals: '読み取りの失敗が続きました。1時間後にもう一度お試しください。',
  not_open_yet: 'このアンケートはまだ受付前です。',
  ticket_expired: 'このアンケートは回答期限を過ぎています。',
  search_busy: '駅の検索が混み合っています。しばらくしてからもう一度お試しください。',
  other: '受け付けられませんでした。何度も続く場合は、アプリを更新してください。',
};
