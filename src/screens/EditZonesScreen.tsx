import type { ReactElement } from 'react';

import { Loading } from '../ui/Loading';

export function EditZonesScreen(): ReactElement {
  return <Loading />;
}
