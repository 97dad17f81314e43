import type { Translation } from '#domain/catalogue';
import type { signIn as en } from '../en/signIn';

export const signIn: Translation<typeof en> = {
  title: 'ログイン',
  intro: '業務用のメールアドレスに、ログイン用のリンクをお送りします。パスワードは不要です。',
  email: 'メールアドレス',
  send: 'ログイン用リンクを送信',
  sentTitle: 'メールをご確認ください',
  sent: '{{email}} 宛てにリンクを送信しました。業務に使う端末で開いてください。',
  startAgain: 'リンクを再発行する',
  confirmTitle: 'メールアドレスの確認',
  confirmIntro: 'この端末でログインするには、リンクを受け取ったメールアドレスを入力してください。',
  confirm: 'ログイン',
  staySignedIn: '今のアカウントで続ける',
  expired: 'ログインの有効期限が切れました。もう一度ログインすると、続きから作業できます。',
  noRoleTitle: '利用権限がありません',
  noRole: '{{email}} はユーザーとして登録されていません。管理者に「ユーザー」への追加を依頼してください。',
  checkAgain: 'もう一度確認する',
  demo: {
    admin: 'このデモでは admin@example.com が管理者です。',
    noEmail: 'デモではメールは送信されません。',
    openPage: 'デモページでリンクを確認する',
  },
  problem: {
    network: '認証サービスに接続できません。通信状況を確認して、もう一度お試しください。',
    badLink: 'このリンクは期限切れか、すでに使用されています。リンクを再発行してください。',
    wrongAddress: 'リンクの送信先とメールアドレスが一致しません。',
    tooMany: 'メールの送信回数が上限に達しました。時間をおいてお試しください。',
    disabled: 'このアカウントは停止されています。',
    refused: 'ログインできませんでした。もう一度お試しいただき、解決しない場合は管理者にご連絡ください。',
  },
};
