import type { Horse } from '@hoofnote/domain/records';

import type { Option } from '@/components/ui/option';

import { HorseAvatar } from './HorseAvatar';

export function buildHorseOption({ id, name, color, photoUri, archiveReason }: Horse): Option<string> {
  return {
    value: id,
    label: archiveReason ? `${name} (archived)` : name,
    leading: <HorseAvatar color={color} photoUri={photoUri} size={28} />,
  };
}
