import type { ReactElement } from 'react';
import { Remote } from '../../../components/Remote';
import { useAppStatusQuery } from '../../../store/appStatus';
import { NoticeCard } from './NoticeCard';
import { VersionsCard } from './VersionsCard';

/** What the chain tells its apps. Each is changed in a dialog, apart from the page's own form. */
export function AppCards(): ReactElement {
  return (
    <Remote query={useAppStatusQuery()}>
      {({ notice, leastVersions }) => (
        <div className="stack">
          <NoticeCard notice={notice} />
          <VersionsCard leastVersions={leastVersions} />
        </div>
      )}
    </Remote>
  );
}
