import type { ReactElement } from 'react';
import { TabScreen } from '../ui/screen';

export function LibraryScreen(): ReactElement {
  return <TabScreen title="Library">{null}</TabScreen>;
}
