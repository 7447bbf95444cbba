import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { HEADPHONES } from '@/services/audio/outputs';
import { dismissAudioNeed, nameHeadphones } from '@/store/audio';
import { ROUTE_LOOKS } from '../routeLooks';

export function HeadphonesSheet(): ReactElement {
  return (
    <Sheet title="Which headphones are on?" onClose={dismissAudioNeed}>
      <Text>
        {
          "The microphone didn't hear the count-in. Headphones need one short test before your first scored rep."
        }
      </Text>
      {HEADPHONES.map((kind) => (
        <Button
          key={kind}
          kind="secondary"
          icon={ROUTE_LOOKS[kind].icon}
          label={ROUTE_LOOKS[kind].title}
          onPress={() => nameHeadphones(kind)}
        />
      ))}
      <Button kind="quiet" label="None, I'm on the speaker" onPress={() => nameHeadphones(null)} />
    </Sheet>
  );
}
