import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/Screen';
import { DataCards } from './components/DataCards';
import { LicensesCard } from './components/LicensesCard';
import { Nameplate } from './components/Nameplate';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Nameplate />
      <DataCards />
      <LicensesCard />
    </Screen>
  );
}
