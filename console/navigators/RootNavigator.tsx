import type { ReactElement } from 'react';
import { createBrowserRouter, Navigate } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { LinkButton } from '../components/Button';
import { Crashed } from '../components/Crashed';
import { Page } from '../components/Page';
import { useOperator } from '../utils/hooks/useOperator';
import { useWords } from '../utils/strings';
import { Gate } from './Gate';
import { PAGES, type ConsolePage } from './pages';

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

function Home(): ReactElement {
  return <Navigate to={useOperator().role === 'admin' ? '/stores' : '/desk'} replace />;
}

function Guarded({ page: { staff, Screen } }: { page: ConsolePage }): ReactElement {
  // Draws the whole page again in a new language, with the parts that show only dates and numbers.
  useWords();
  return useOperator().role === 'admin' || staff ? <Screen /> : <NotFound />;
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
