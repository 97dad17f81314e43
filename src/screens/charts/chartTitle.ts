import { strings } from '../../utils/strings';

export function chartTitle({ title }: { title: string }): string {
  return title.trim() || strings.charts.untitled;
}
