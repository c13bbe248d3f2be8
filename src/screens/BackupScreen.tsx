import type { ReactElement } from 'react';

import { Loading } from '../ui/Loading';

export function BackupScreen(): ReactElement {
  return <Loading />;
}
