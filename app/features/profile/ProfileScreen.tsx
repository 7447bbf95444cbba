import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { exportData } from '@/store/account';
import { showError } from '@/store/messages';
import { useSession } from '@/store/session';
import { AccountActions } from './components/AccountActions';
import { AccountCard } from './components/AccountCard';
import { GuestCard } from './components/GuestCard';
import { SettingsCard } from './components/SettingsCard';

export function ProfileScreen(): ReactElement {
  const stack = useStack();
  const isGuest = useSession((session) => session.isGuest);
  return (
    <Screen title="Profile">
      {isGuest ? <GuestCard /> : <AccountCard />}
      <SettingsCard />
      <Card flush>
        <Row
          icon="timer-music-outline"
          title="Calibration"
          subtitle="Measure your microphone's delay"
          onPress={() => stack.navigate('Calibration')}
        />
        <Row
          icon="tray-arrow-down"
          title="Export my data"
          subtitle="Your profile, pieces and reps in one file"
          onPress={() => exportData().catch(showError)}
        />
        <Row
          icon="information-outline"
          title="About"
          subtitle="Licenses, and what Tapoff keeps"
          onPress={() => stack.navigate('About')}
        />
      </Card>
      {!isGuest && <AccountActions />}
    </Screen>
  );
}
