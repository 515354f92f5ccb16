import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { strings } from '../../../i18n';
import { ACTION_ICONS, type ProjectAction } from '../project-actions';

interface ProjectMenuProps {
  actions: ProjectAction[];
  onSelect(action: ProjectAction): void;
}

export function ProjectMenu({ actions, onSelect }: ProjectMenuProps): ReactElement {
  return (
    <Card>
      {actions.map(action => {
        const color = action === 'delete' ? 'error' : 'foreground';
        return (
          <Pressable
            key={action}
            role="button"
            className="active:bg-control"
            onPress={() => onSelect(action)}
          >
            <Row
              label={strings.projects.actions[action]}
              labelColor={color}
              leading={<Icon icon={ACTION_ICONS[action]} color={color} />}
            />
          </Pressable>
        );
      })}
    </Card>
  );
}
