import type { ReactElement } from 'react';
import type { OperatorDraw } from '#domain/api/draws';
import { useWords } from '../../utils/strings';

/** How far the month's entries can be trusted. */
export function Unverified({ draw }: { draw: OperatorDraw }): ReactElement | null {
  const { t } = useWords();
  if (draw.entrants === 0) return null;
  if (draw.unverifiedEntrants === 0) return <p className="soft">{t('draw.allVerified')}</p>;
  return (
    <p>
      <strong>{t('draw.unverified', { count: draw.unverifiedEntrants })}</strong>{' '}
      <span className="soft">{t('draw.unverifiedHint')}</span>
    </p>
  );
}
