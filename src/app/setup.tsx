import type { ReactElement } from 'react';

import { SetupScreen } from '@/features/setup';
import { createLazyComponent } from '@/routing/create-lazy-component';

const LazyRestoreLink = createLazyComponent(({ RestoreLink }) => <RestoreLink />);

export default function SetupRoute(): ReactElement {
  return <SetupScreen restoreLink={<LazyRestoreLink />} />;
}
