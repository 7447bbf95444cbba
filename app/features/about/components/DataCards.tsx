import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { HAS_ACCOUNTS } from '@/config/firebase';

export function DataCards(): ReactElement {
  return (
    <>
      <Card title="Kept on this device" flush>
        <Row
          icon="cellphone"
          title="Your music, reps and settings"
          subtitle="Without an account, Tapoff sends none of them anywhere. You can export your music and reps from Profile."
        />
        <Row
          icon="microphone-outline"
          title="Your playing"
          subtitle="It's scored right here. Sound and video are recorded only for a reel, and a reel goes only where you save or share it."
        />
        {HAS_ACCOUNTS && (
          <Row
            icon="cake-variant-outline"
            title="Whether a guest is under 13"
            subtitle="Your age itself is never kept."
          />
        )}
      </Card>
      {HAS_ACCOUNTS && (
        <Card title="Kept with an account" flush>
          <Row
            icon="cloud-outline"
            title="On Google's Firebase servers"
            subtitle="Your email, name, drum, state, tempo step and microphone delay, your pieces, reps, XP and lines, and any reports and blocks. Signing in with Google adds your name and picture from there."
          />
          <Row
            icon="account-group-outline"
            title="What others see"
            subtitle="Your lines see your name and drum. A piece is private until you share it, and then carries your name. Your XP counts toward your state without your name."
          />
          <Row
            icon="delete-outline"
            title="When you delete it"
            subtitle="Delete account, in Profile, removes all of this. Your state keeps the XP, and players keep their copies of pieces you shared."
          />
        </Card>
      )}
    </>
  );
}
