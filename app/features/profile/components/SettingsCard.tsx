import type { ReactElement } from 'react';
import { DrumField, StateField } from '@/app/features/account/components/ProfileFields';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_TEMPO_STEP, type Profile } from '@/core/cloud/users';
import { showError } from '@/store/messages';
import { updateProfile, useSession } from '@/store/session';

function save(fields: Partial<Profile>): void {
  updateProfile(fields).catch(showError);
}

export function SettingsCard(): ReactElement {
  const { profile, isGuest } = useSession();
  return (
    <Card title="Settings">
      <DrumField value={profile.primaryDrum} onChange={(primaryDrum) => save({ primaryDrum })} />
      {!isGuest && <StateField value={profile.state} onChange={(state) => save({ state })} />}
      <Stepper
        label="Tempo step"
        value={profile.tempoStep}
        min={1}
        max={MAX_TEMPO_STEP}
        onChange={(tempoStep) => save({ tempoStep })}
      />
    </Card>
  );
}
