import type { ReactElement } from 'react';

import { SetupScreen } from '@/features/setup';
import { RestoreLink } from '@/features/transfer';

export default function SetupRoute(): ReactElement {
  return <SetupScreen restoreLink={<RestoreLink />} />;
}
