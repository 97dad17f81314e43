import type { Translation } from '#domain/catalogue';
import type { invalid as en } from '../en/invalid';

export const invalid: Translation<typeof en> = {
  number: '数値を入力してください',
  wholeNumber: '整数を入力してください',
  email: 'メールアドレスを正しく入力してください（例：name@example.com）',
  date: '正しい日付を入力してください',
  storeCode: '英数字のみで入力してください',
  clockTime: '時刻は「10:00」の形式で入力してください',
  reasons: {
    required: '入力してください',
    bad_format: '入力の形式が正しくありません',
    not_allowed: '選択肢の中から選んでください',
    invalid: 'この値は使用できません',
    not_text: '使用できない文字が含まれています',
    unknown_id: '対象が見つかりません',
    unlikely_year: '年は西暦4桁で正しく入力してください',
    opens_too_late: '開店時刻は24:00より前にしてください',
    closes_too_early: '閉店時刻は開店時刻より後にしてください（翌日の1:00は25:00と入力します）',
    last_entry_too_early: '最終受付は、最も短い時間帯でも開店より後になるようにしてください',
    too_long: '{{limit}}文字以内で入力してください',
    too_short: '{{limit}}文字以上で入力してください',
    too_big: '{{limit}}以下で入力してください',
    too_small: '{{limit}}以上で入力してください',
    too_many_items: '登録できるのは{{limit}}件までです',
    too_few_items: '{{limit}}件以上登録してください',
  },
};
