import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/theme';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  isChosen: boolean;
  onChoose: () => void;
}

export function AudienceRow({ isChosen, onChoose, ...words }: Props): ReactElement {
  const { primary, outline } = usePalette();
  const radio = (
    <Icon
      name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
      color={isChosen ? primary : outline}
    />
  );
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={isChosen ? undefined : onChoose}>
      <Row {...words} detail={radio} />
    </Touchable>
  );
}
