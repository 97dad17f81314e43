import type { IMPORT_NOTES, IMPORT_PROBLEMS } from '#domain/api/importProblems';
import type { Translation } from '#domain/catalogue';

export const importProblems: Translation<typeof IMPORT_PROBLEMS> = {
  wrong_encoding:
    'このファイルは{{encoding}}のテキストではありません。「CSV UTF-8」か.xlsx形式で保存し直すか、文字コードを選んでください（Excelの「CSV」はShift_JIS、「Unicodeテキスト」はUTF-16です）。',
  open_quote: '{{row}}行目の引用符（"）が閉じられていないか、行が長すぎます。',
  too_many_rows: '{{limit}}行を超えています。ファイルを分けてください。',
  old_workbook: '古い.xls形式か、パスワード付きのブックです。パスワードなしの.xlsx形式で保存してください。',
  calendar_file:
    'カレンダー形式（.ics）のファイルは読み込めません。日付と名称の列があるCSVファイルか.xlsxブックを選んでください。',
  not_a_table: 'この形式のファイルは読み込めません。表をCSVファイルか.xlsxブックで保存してください。',
  damaged_workbook: 'ファイルが壊れているか、.xlsx形式ではありません。.xlsxかCSVで保存し直してください。',
  unpacks_too_large: 'ブックの中身が{{megabytes}}MBを超えています。分けるか、CSVで保存してください。',
  too_much_text: 'ブック内の文字が{{megabytes}}MBを超えています。分けるか、CSVで保存してください。',
  too_many_sheets: 'シートが{{limit}}枚を超えています。',
  too_many_merges: '結合セルが{{limit}}個を超えています。シートを分けてください。',
  no_such_sheet: '「{{sheet}}」というシートはありません。',
  empty_file: 'ファイルが空です。',
  empty_sheet: 'シートが空です。',
  empty_below: '{{row}}行目以降にデータがありません。',

  no_such_column: '「{{header}}」という見出しの列はありません。',
  rival_columns: '当てはまる列が複数あります（{{headers}}）。1つ選んでください。',
  rival_sheets: '同じ形の表が複数のシートにあります（{{sheets}}）。シートを選び、1枚ずつ取り込んでください。',
  no_header: '「{{cell}}」は見出しではなく値です。データの上に見出しの行を追加してください。',
  no_code_column:
    '店舗コードの列がありません。該当する列を選ぶか、ファイルに「店舗コード」列を追加して、チケットに印字されるコードを入力してください。',
  no_store_column: '店舗コードの列がありません。列を選ぶか、ファイル全体の店舗を選んでください。',
  no_time_column: '時刻の列がありません。列を選んでください。',
  no_count_column: '待ち人数の列がありません。列を選んでください。',
  no_date_column: '日付の列がありません。列を選んでください。',
  half_of_place: '緯度と経度の両方の列か、両方が入った1つの列を選んでください。',
  half_of_hours: '開店時刻と閉店時刻の片方にしか列がありません。両方選ぶか、両方外してください。',
  only_midnights: 'すべての日時が0時で、同じ日が重複しています。時刻の列を選んでください。',
  unread_hours:
    'この列には「{{cell}}」のような時刻や休みがありますが、このままでは読み込まれません。項目に割り当てるか、読み込まないことを選んでください。',
  column_needed: '「{{code}}」などの新しい店舗に必要です。列を選んでください。',
  column_or_default_needed: '「{{code}}」などの新しい店舗に必要です。列を選ぶか、初期値を入力してください。',

  extra_cells: '見出しよりセルが多い行です。区切り文字を含む値は引用符（"）で囲んでください。',
  unsaved_formula: '計算結果が保存されていない数式です。表計算ソフトで開いて保存し直してください。',
  spreadsheet_error: '「{{cell}}」は数式のエラーです。数式を直してください。',
  lost_characters: '「{{cell}}」は文字化けしています。別の文字コードで保存したときに文字が失われています。',
  too_long: '{{limit}}文字を超えています。',
  too_many_items: '{{limit}}件を超えています。',
  not_accepted: 'この値は保存できません。',
  blank_half: '対になる項目だけが入力されています。両方入力してください。',
  not_whole_number: '「{{cell}}」は整数ではありません。',
  thousands_or_decimal: '「{{cell}}」は桁区切りか小数か判断できません。区切りのない整数で入力してください。',
  out_of_range: '「{{cell}}」は{{min}}〜{{max}}の範囲外です。',
  not_yes_or_no: '「{{cell}}」は読み取れません。「有効」か「無効」と入力してください。',

  not_a_date: '「{{cell}}」は日付として読み取れません。2027-01-31の形で入力してください。',
  not_in_calendar: '「{{cell}}」は存在しない日付です。',
  date_as_number: '「{{cell}}」は日付のシリアル値です。列の表示形式を日付にして保存し直してください。',
  ambiguous_date: '「{{cell}}」は月と日の順序が判断できません。2027-01-31の形にするか、日付の順序を選んでください。',
  ambiguous_year: '「{{cell}}」は年が2桁のため判断できません。2027-01-31の形にするか、日付の順序を選んでください。',
  no_year: '「{{cell}}」には年がありません。2027-01-31の形で入力してください。',
  backward_dates: '「{{cell}}」は終了日が開始日より前です。',
  year_not_first: '「{{cell}}」は、このファイルの順序（年・月・日）と合いません。2027-01-31の形で入力してください。',
  day_not_first: '「{{cell}}」は、このファイルの順序（日・月・年）と合いません。2027-01-31の形で入力してください。',
  month_not_first: '「{{cell}}」は、このファイルの順序（月・日・年）と合いません。2027-01-31の形で入力してください。',
  wrong_weekday: '「{{cell}}」は日付と曜日が合いません。',
  year_out_of_range: '「{{cell}}」は{{min}}年〜{{max}}年の範囲外です。',
  blank_time: '日時が空欄です。',
  no_time_of_day: '「{{cell}}」には時刻がありません。',
  not_a_time: '「{{cell}}」の「{{part}}」は時刻として読み取れません。2027-01-31 10:30の形で入力してください。',
  span_or_offset: '「{{cell}}」は時間帯か時差か判断できません。開始時刻だけを入力してください。',
  skipped_time:
    '「{{cell}}」は、夏時間の開始により{{timeZone}}には存在しない時刻です。別のタイムゾーンの時刻なら時差を付けてください。',
  duplicate_date: '日付{{date}}が{{row}}行目と重複しています。',

  blank_code: '店舗コードが空欄です。入力するか、単位やメモの行ならスキップしてください。',
  totals_row: '「{{cell}}」は合計の行です。スキップしてください。',
  not_a_code: '「{{cell}}」は店舗コードに使えません。{{limit}}文字以内の英数字にしてください。',
  duplicate_code: '店舗コード{{code}}が{{row}}行目と重複しています。',
  lookalike_code: '{{code}}は、店舗{{known}}と先頭の0だけが違います。コードの列の表示形式を文字列にしてください。',
  unknown_store: '店舗コード「{{code}}」の店舗はありません。先に店舗を追加してください。',
  unknown_lookalike:
    '店舗コード「{{code}}」の店舗はありません。{{known}}のことなら、先頭の0が消えないよう表示形式を文字列にしてください。',
  needs_name: '新しい店舗には店舗名が必要です。',
  needs_place: '新しい店舗には緯度と経度が必要です。',
  needs_timeZone: '新しい店舗にはタイムゾーンが必要です。',
  needs_seats: '新しい店舗には席数が必要です。',
  needs_hours: '新しい店舗には営業時間が必要です。',
  not_a_zone: '「{{cell}}」はタイムゾーンではありません。「東京」やAsia/Tokyoのように入力してください。',
  not_degrees: '「{{cell}}」は読み取れません。35.658のように入力してください。',
  sixty_or_more: '「{{cell}}」は分か秒が60以上です。小数なら35.658のように入力してください。',
  not_a_pair: '「{{cell}}」は緯度と経度として読み取れません。35.658, 139.7016のように入力してください。',
  swapped_place: '緯度{{lat}}と経度{{lon}}は逆になっているようです。',
  swapped_for_zone: '緯度{{lat}}と経度{{lon}}は逆になっているようです。{{timeZone}}から遠く離れています。',
  far_from_zone:
    '緯度{{lat}}・経度{{lon}}は、タイムゾーン{{timeZone}}から遠く離れています。タイムゾーンと、マイナス記号の抜けを確認してください。',
  open_sea: '緯度0・経度0は海の上です。',

  not_hours: '「{{cell}}」の「{{part}}」は営業時間として読み取れません。10:00-20:00の形で入力してください。',
  not_weekdays:
    '「{{cell}}」の「{{part}}」は曜日として読み取れません。「月〜金」、毎月の定休日は「第3火曜」のように入力してください。',
  closes_too_soon:
    '「{{cell}}」は閉店が開店より後になっていません。午後5時は17:00、翌日の1時は25:00と入力してください。',
  morning_or_afternoon: '「{{cell}}」は開店が午前か午後か判断できません。01:00か13:00のように入力してください。',
  noon_or_midnight: '「{{cell}}」は閉店が正午か深夜か判断できません。12:00か24:00と入力してください。',
  days_after_hours: '「{{cell}}」は曜日が時間の後にあります。「月〜金 10:00-20:00、日曜定休」の順で入力してください。',
  days_contradicted: '「{{cell}}」は同じ曜日に異なる時間があります。例外を後に書くか、各曜日を1回だけ書いてください。',
  closed_or_all_day:
    '「{{cell}}」の0:00〜0:00は、休みか24時間営業か判断できません。「休み」か「0:00-24:00」と入力してください。',
  closed_or_as_usual: '「{{cell}}」は、休みか通常どおりか判断できません。「休み」と入力するか、空欄にしてください。',
  hours_disagree:
    'この時刻（{{cell}}）は、別の列の営業時間と異なります。そろえるか、どちらかの列を読み込まないようにしてください。',
  no_times: '「{{cell}}」には時刻がありません。10:00-20:00の形で入力してください。',
  day_without_hours:
    '営業時間がなく、定休日にも含まれていない曜日があります（{{days}}）。営業時間を入力するか、定休日に加えてください。',
  saturday_not_named:
    '平日と日曜の営業時間はありますが、土曜がありません。土曜の営業時間か、休みであることを入力してください。',
  holiday_needs_hours: '祝日は営業とありますが、曜日によって営業時間が違います。祝日の営業時間を入力してください。',
  hours_of_which_days:
    '2つ目の営業時間「{{cell}}」は、どの曜日のものか判断できません。時間の前に曜日を入力してください。',
  break_of_which_days:
    '「{{cell}}」の休憩は、どの曜日のものか判断できません。それぞれの時間の後に書くか、全曜日なら最後に「※休憩13:00-14:00」と書いてください。',
  break_outside_hours: '「{{cell}}」の休憩が営業時間の中にありません。',
  break_needs_hours: '休憩を取り込むには、同じ行に営業時間が必要です。',
  weekly_or_monthly:
    '「{{cell}}」は、毎週の休みと第何週の休みを区別できません。「毎週月曜・第3火曜」や「第3月曜・第3火曜」のように入力してください。',
  not_monthly: '「{{cell}}」には毎月の定休日でないものがあります。「第2・第3火曜」のように入力してください。',
  moving_day_off:
    '「{{cell}}」には祝日などで動く休みがあり、そのままでは登録できません。その部分を消し、該当する日を臨時休業日か日付別の営業時間に入力してください。',
  no_fixed_days:
    '「{{cell}}」の「{{part}}」は、定休日としては登録できません。その部分を消し、休む日を臨時休業日に入力してください。',
  not_date_and_hours:
    '「{{cell}}」は日付と営業時間として読み取れません。2027-12-31 10:00-15:00の形で入力してください。',
  closed_and_open: '{{date}}は臨時休業日ですが、営業時間も入力されています。どちらかを消してください。',
  last_entry_too_early: '最終受付が開店時刻以前になる時間帯があります。',
  overlapping_hours: '時間帯どうし、または前日の深夜の時間帯と重なっています。',
  day_needs_hours: '定休日ではなくなるため、営業時間が必要です。営業時間の列を追加してください。',
  not_last_entry:
    '「{{cell}}」は最終受付として読み取れません。閉店の何分前か（{{limit}}分まで）か、時刻を入力してください。',
  uneven_last_entry: '「{{cell}}」は、閉店までの時間が曜日によって違います。閉店の何分前かで入力してください。',
};

export const importNotes: Translation<typeof IMPORT_NOTES> = {
  no_rows: '見出しの下に行がありません。',
  skipped_rows_other: '指定された{{count}}行をスキップしました。',
  skipped_stores_other: '未登録の店舗（{{codes}}）の{{count}}行をスキップしました。',
  hidden_rows_other: 'ブックで非表示の{{count}}行（{{rows}}行目）も、ほかの行と同じく読み込みます。',
  hidden_columns: 'ブックで非表示の列（{{headers}}）も読み込みます。',
  unread_columns: '読み込まない列：{{headers}}',
  year_first: 'ほかの順序では遠い年になる日付があるため、年・月・日の順と判断しました。',
  day_first: 'ファイル内の日付から、日・月・年の順と判断しました。',
  month_first: 'ファイル内の日付から、月・日・年の順と判断しました。',
  header_zone: '時差のない時刻は、見出しに書かれたタイムゾーンで読み込みます。',
  blank_counts_other: '待ち人数が空欄の{{count}}行は、0人ではなく記録なしとして除きました。',
  superseded_other: '{{count}}行は、同じ30分の中の後の記録に置き換えました。',
  overtaken_other:
    '{{count}}件は、同じ30分の中に受付か発券機のより後の記録があるため、使われません。置き換えるには、それより後の時刻にしてください。',
  repeated_hour_other: '夏時間の終了で2回ある時刻の{{count}}行は、1回目として読み込みます。',
  future_other: '{{count}}行が未来の日時です。その日を過ぎると混雑予報に使われるため、日付を確認してください。',
  too_old_other: '{{count}}行は、混雑予報に使う直近8週間より前の記録です。保存はされます。',
  holiday_hours_kept_other: '{{count}}店舗は営業時間が変わりますが、祝日の営業時間はファイルにないため今のままです。',
  holiday_opens_day_off_other:
    '{{count}}店舗（{{codes}}）は祝日の営業時間があるため、定休日が祝日に重なると営業になります。',
  other_zeros_other:
    '新しい店舗コード{{count}}件（{{codes}}）は、登録済みの店舗と先頭の0だけが違います。店舗は削除できないため、確認してください。',
  past_holidays_other: '{{year}}年より前の祝日{{count}}件は除きました。',
};
