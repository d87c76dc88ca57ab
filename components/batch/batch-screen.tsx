import type { ReactElement } from 'react';
import { TabScreen } from '../ui/screen';

export function BatchScreen(): ReactElement {
  return <TabScreen title="Batch">{null}</TabScreen>;
}
