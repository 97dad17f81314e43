import type { Translation } from '#domain/catalogue';
import type { conflict as en } from '../en/conflict';

export const conflict: Translation<typeof en> = {
  body: '編集中に、{{by}}が保存しました。入力した内容は残っていますが、まだ保存されていません。',
  someone: 'ほかのユーザー',
  taken: 'そのまま残る相手の変更',
  line: '{{field}}：{{value}}',
  clash: '「{{field}}」は両方が変更しています。どちらを残しますか？',
  unanswered: 'どちらかを選んでください',
  yours: '自分の変更：{{value}}',
  theirs: '相手の変更：{{value}}',
  blank: '（空欄）',
  confirm: 'まとめて保存',
};
