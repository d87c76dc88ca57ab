import type { ReactNode } from 'react';
import { useOpenViews } from './open-views';
import { PageView } from './page-view';

/** Shows the live view with this id, as large as its parent. */
export function LiveFrame({ id }: { id: number }): ReactNode {
  const view = useOpenViews((views) => views.find(({ key }) => key === id));
  return view ? <PageView key={id} view={view} /> : null;
}
