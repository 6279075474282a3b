import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Destination } from '@/app/navigation';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { OpenProject } from '@/features/project/types';

import { visit } from '../navigation';

interface ProjectChooserProps {
  projects: readonly OpenProject[];
  destination: Destination;
  onDismiss: () => void;
}

/** Asks where an action of "All my projects" is meant, so that nothing lands in the wrong one. */
export function ProjectChooser({
  projects,
  destination,
  onDismiss,
}: ProjectChooserProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('agenda.projects.which')} onDismiss={onDismiss}>
      <View className="-mx-4">
        {projects.map(({ id, snapshot: { project } }) => (
          <Row
            key={id}
            title={project.name}
            leading={<Initials name={project.name} />}
            onPress={() => visit(id, destination)}
          />
        ))}
      </View>
    </Sheet>
  );
}
