import type { Translation } from '#domain/catalogue';
import type { feedback as en } from '../en/feedback';

export const feedback: Translation<typeof en> = {
  scores: '月別の評価',
  scoresHint: '1（最低）〜5（最高）の平均です。グラフは{{lowest}}〜5の範囲で表示しています。',
  question: '項目',
  questions: {
    result: '仕上がり',
    speed: 'スピード',
    manner: '接客',
    cleanliness: '清潔さ',
    return: '再来店の意向',
  },
  up: '▲ {{points}} 上昇',
  down: '▼ {{points}} 低下',
  same: 'ほぼ変わらず',
  hiddenCell: '非表示',
  hidden: '{{month}}は表示できません。',
  whyHidden: 'お客様が特定されないよう、{{people}}名以上の回答があった月のみ、翌月から表示します。',
  comments: 'コメント',
  commentsHint: '匿名・順不同です。',
  month: '対象月',
  monthOption_other: '{{month}}（{{count}}件）',
  noComments: 'この月のコメントはありません。',
  hiddenFromStaff_other: 'スタッフに非表示のコメント（{{count}}件）',
  hide: {
    action: 'スタッフに非表示',
    title: 'このコメントをスタッフに非表示にしますか？',
    body: '非表示にしたことも、スタッフには表示されません。評価の点数はそのまま集計され、管理者はいつでも再表示できます。',
    done: 'コメントを非表示にしました',
  },
  restore: {
    action: '再表示',
    title: 'このコメントを再表示しますか？',
    body: '店舗のスタッフが、再び読めるようになります。',
    done: 'コメントを再表示しました',
  },
  showMore: 'さらに表示',
  empty: '表示できるお客様の声はまだありません',
  emptyBecause: '{{month}}以前に、表示できる月はありません。',
};
