import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { DesignGallery } from '@/features/designs/DesignGallery';
import type { StackProps } from '@/navigation/routes';

export function DesignsScreen({ navigation }: StackProps<'Designs'>): ReactElement {
  return (
    <Screen
      title="Designs"
      subtitle="Shown with sample values"
      onBack={navigation.goBack}
      scroll={false}
    >
      <DesignGallery />
    </Screen>
  );
}
