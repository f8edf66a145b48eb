import type { ComponentProps, ReactElement } from 'react';

import { InitialsAvatar } from '@/components/ui/ColorTile';
import type { TileColor } from '@/theme';
import type { Category, Scenario } from '@/types/scenario';

const CATEGORY_COLORS: Record<Category, TileColor> = {
  feedback: 'teal',
  boundary: 'purple',
  sayingNo: 'pink',
  accountability: 'orange',
};

interface ScenarioAvatarProps extends Pick<ComponentProps<typeof InitialsAvatar>, 'size'> {
  scenario: Scenario;
}

export function ScenarioAvatar({ scenario, size }: ScenarioAvatarProps): ReactElement {
  return <InitialsAvatar name={scenario.personaName} color={CATEGORY_COLORS[scenario.category]} size={size} />;
}
