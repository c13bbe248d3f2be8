import type { ReactElement } from 'react';

import { Loading } from '../ui/Loading';

export function NightCheckScreen(): ReactElement {
  return <Loading />;
}
