import { useState, type ReactElement } from 'react';
import type { LeastVersion } from '#domain/api/appStatus';
import { PLATFORMS, type Platform } from '#domain/appVersion';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Page';
import { Table, type Column } from '../../../components/Table';
import { useRemoveLeastVersionMutation } from '../../../store/appStatus';
import { useWords } from '../../../utils/strings';
import { RemoveDialog } from './RemoveDialog';
import { VersionDialog } from './VersionDialog';

export function VersionsCard({ leastVersions }: { leastVersions: LeastVersion[] }): ReactElement {
  const { t } = useWords();
  const [remove] = useRemoveLeastVersionMutation();
  const [editing, setEditing] = useState<Platform>();
  const [removing, setRemoving] = useState<LeastVersion>();
  const savedFor = (platform: Platform): LeastVersion | undefined =>
    leastVersions.find((saved) => saved.platform === platform);
  const named = (platform: Platform): { platform: string } => ({ platform: t(`appStatus.platforms.${platform}`) });

  const columns: Column<Platform>[] = [
    { header: t('appStatus.versions.platform'), cell: (platform) => named(platform).platform, nowrap: true },
    {
      header: t('appStatus.versions.least'),
      cell: (platform) => savedFor(platform)?.least ?? <span className="soft">{t('appStatus.versions.any')}</span>,
    },
    {
      header: t('appStatus.versions.storeUrl'),
      cell: (platform) => <p className="cellText caption">{savedFor(platform)?.storeUrl}</p>,
      wideOnly: true,
    },
    {
      header: t('appStatus.versions.actions'),
      hideHeader: true,
      align: 'end',
      nowrap: true,
      cell: (platform) => (
        <>
          {savedFor(platform) && (
            <Button
              variant="quiet"
              aria-label={t('appStatus.versions.removeFor', named(platform))}
              onClick={() => setRemoving(savedFor(platform))}
            >
              {t('appStatus.remove')}
            </Button>
          )}
          <Button
            variant="quiet"
            aria-label={t('appStatus.versions.setFor', named(platform))}
            onClick={() => setEditing(platform)}
          >
            {t('appStatus.versions.set')}
          </Button>
        </>
      ),
    },
  ];

  return (
    <Card title={t('appStatus.versions.title')} description={t('appStatus.versions.description')}>
      <Table label={t('appStatus.versions.title')} columns={columns} rows={PLATFORMS} rowKey={(platform) => platform} />
      {editing && (
        <VersionDialog platform={editing} saved={savedFor(editing) ?? null} onClose={() => setEditing(undefined)} />
      )}
      {removing && (
        <RemoveDialog
          title={t('appStatus.versions.removeFor', named(removing.platform))}
          body={t('appStatus.versions.removeBody')}
          done={t('appStatus.versions.removed')}
          remove={() => remove(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Card>
  );
}
