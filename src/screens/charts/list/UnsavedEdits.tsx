import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui';
import { strings } from '../../../utils/strings';

export function UnsavedEdits({ title, onResume }: { title: string; onResume(): void }): ReactElement {
  const { unsaved, resume } = strings.charts.list;
  return (
    <Notice tone="warn" icon="pencil-outline" message={unsaved(title)} action={{ label: resume, onPress: onResume }} />
  );
}
