import type { ReactElement } from 'react';
import { createBrowserRouter, Navigate } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { LinkButton } from '../components/Button';
import { Crashed } from '../components/Crashed';
import { Page } from '../components/Page';
import { Loading } from '../components/Remote';
import { useOverviewQuery } from '../store/overview';
import { useOperator } from '../utils/hooks/useOperator';
import { useWords } from '../utils/strings';
import { Gate } from './Gate';
import { isOpenTo, PAGES, type ConsolePage } from './pages';

function NotFound(): ReactElement {
  const { t } = useWords();
  return (
    <Page title={t('common.notFound.title')}>
      <p>{t('common.notFound.body')}</p>
      <div>
        <LinkButton to="/">{t('common.crash.home')}</LinkButton>
      </div>
    </Page>
  );
}

/** The overview, for anyone with several stores. */
function Home(): ReactElement {
  const operator = useOperator();
  const isAdmin = operator.role === 'admin';
  // The overview opens from this same reply.
  const { data, isLoading } = useOverviewQuery(undefined, { skip: !isAdmin });
  if (isLoading) return <Loading />;
  if (isAdmin) return <Navigate to={data && data.stores.length < 2 ? '/stores' : '/overview'} replace />;
  return <Navigate to={operator.storeIds.length > 1 ? '/overview' : '/desk'} replace />;
}

function Guarded({ page }: { page: ConsolePage }): ReactElement {
  // Draws the whole page again in a new language, with the parts that show only dates and numbers.
  useWords();
  return isOpenTo(useOperator(), page) ? <page.Screen /> : <NotFound />;
}

const router = createBrowserRouter(
  [
    {
      element: <Gate />,
      errorElement: <Crashed standalone />,
      children: [
        { index: true, element: <Home /> },
        ...PAGES.map((page) => ({ path: page.path, element: <Guarded page={page} />, errorElement: <Crashed /> })),
        { path: '*', element: <NotFound /> },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);

export function RootNavigator(): ReactElement {
  // A page that stayed mounted through a transition could set its own address, and cancel the move away from it.
  return <RouterProvider router={router} useTransitions={false} />;
}
