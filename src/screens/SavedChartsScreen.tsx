import type { ReactElement } from 'react';

import { Loading } from '../ui/Loading';

export function SavedChartsScreen(): ReactElement {
  return <Loading />;
}
