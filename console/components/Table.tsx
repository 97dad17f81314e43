import { ArrowDown, ArrowUp, ChevronLeft, ChevronRight, ChevronsUpDown } from 'lucide-react';
import { useMemo, useRef, useState, type MouseEvent, type ReactElement, type ReactNode } from 'react';
import { textOrder } from '../utils/format';
import { useWords } from '../utils/strings';
import { IconButton } from './Button';
import styles from './Table.module.css';

export interface Column<Row> {
  /** Names the column in a kept view, whatever the language. Without it, its place does. */
  id?: string;
  header: string;
  cell: (row: Row) => ReactNode;
  /** Makes the column sortable. Rows with no value come last, in either direction. */
  sortBy?: (row: Row) => string | number | null | undefined;
  /** The first press puts the largest on top. */
  descendingFirst?: boolean;
  align?: 'end';
  nowrap?: boolean;
  /** Left out on a tablet. */
  wideOnly?: boolean;
  hideHeader?: boolean;
}

export interface TableView {
  page: number;
  /** The id of the sorted column. */
  sort?: string;
  descending?: boolean;
}

interface Props<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row, index: number) => string | number;
  pageSize?: number;
  /** For a pointer. Give the row a link too, for the keyboard. */
  onOpen?: (row: Row) => void;
  /** Lets the page keep the order and page number, in its address for example. */
  view?: TableView;
  onViewChange?: (view: TableView) => void;
}

function sorted<Row>(rows: readonly Row[], sortBy: Column<Row>['sortBy'], descending = false): readonly Row[] {
  if (!sortBy) return rows;
  const direction = descending ? -1 : 1;
  const compareText = textOrder();
  return rows
    .map((row) => ({ row, value: sortBy(row) }))
    .sort(({ value: a }, { value: b }) => {
      if (a == null || b == null) return Number(a == null) - Number(b == null);
      return direction * (typeof a === 'number' && typeof b === 'number' ? a - b : compareText(String(a), String(b)));
    })
    .map(({ row }) => row);
}

/** Draws one page of rows at a time, so that its cost does not grow with the list. */
export function Table<Row>({ label, columns, rows, rowKey, pageSize = 50, onOpen, ...held }: Props<Row>): ReactElement {
  const { t } = useWords();
  const [ownView, setOwnView] = useState<TableView>({ page: 0 });
  const { view = ownView, onViewChange = setOwnView } = held;
  const frame = useRef<HTMLDivElement>(null);

  const idOf = (column: Column<Row>): string => column.id ?? String(columns.indexOf(column));
  const sortBy = columns.find((column) => idOf(column) === view.sort)?.sortBy;
  const ordered = useMemo(() => sorted(rows, sortBy, view.descending), [rows, sortBy, view.descending]);
  const lastPage = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const page = Math.min(Math.max(view.page, 0), lastPage);
  const first = page * pageSize;
  const shown = ordered.slice(first, first + pageSize);

  const turnTo = (next: number): void => {
    onViewChange({ ...view, page: next });
    frame.current?.scrollIntoView();
  };
  const open = (event: MouseEvent, row: Row): void => {
    const onControl = (event.target as Element).closest('a, button');
    if (!onControl && !getSelection()?.toString()) onOpen?.(row);
  };
  const layoutOf = ({ align, nowrap, wideOnly }: Column<Row>): object => ({
    'data-align': align,
    'data-nowrap': nowrap,
    'data-wide-only': wideOnly,
  });

  const heading = (column: Column<Row>): ReactElement => {
    const { header } = column;
    const id = idOf(column);
    const current = id === view.sort;
    const direction = view.descending ? 'descending' : 'ascending';
    const Arrow = current ? { ascending: ArrowUp, descending: ArrowDown }[direction] : ChevronsUpDown;
    const sort = (): void =>
      onViewChange({ page: 0, sort: id, descending: current ? !view.descending : column.descendingFirst });
    return (
      <th key={id} scope="col" aria-sort={current ? direction : undefined} {...layoutOf(column)}>
        {column.sortBy ? (
          <button type="button" className={styles.sort} onClick={sort}>
            {header}
            <Arrow />
          </button>
        ) : (
          <span className={column.hideHeader ? 'visuallyHidden' : undefined}>{header}</span>
        )}
      </th>
    );
  };

  return (
    <div ref={frame} className={styles.frame}>
      <div className={styles.scroller} tabIndex={0}>
        <table className={styles.table} aria-label={label}>
          <thead>
            <tr>{columns.map(heading)}</tr>
          </thead>
          <tbody>
            {shown.map((row, index) => (
              <tr
                key={rowKey(row, first + index)}
                className={onOpen && styles.opens}
                onClick={(event) => open(event, row)}
              >
                {columns.map((column) => (
                  <td key={idOf(column)} {...layoutOf(column)}>
                    {column.cell(row)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {lastPage > 0 && (
        <div className={styles.pager}>
          <p className="caption" aria-live="polite">
            {t('common.table.range', { first: first + 1, last: first + shown.length, total: rows.length })}
          </p>
          <IconButton
            repeats
            icon={ChevronLeft}
            label={t('common.table.previous')}
            disabled={!page}
            onClick={() => turnTo(page - 1)}
          />
          <IconButton
            repeats
            icon={ChevronRight}
            label={t('common.table.next')}
            disabled={page === lastPage}
            onClick={() => turnTo(page + 1)}
          />
        </div>
      )}
    </div>
  );
}
