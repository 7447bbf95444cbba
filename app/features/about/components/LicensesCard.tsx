import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { Unloaded } from '@/app/features/online/Unloaded';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type Credit, loadCredits } from '../credits';

export function LicensesCard(): ReactElement {
  const credits = useQuery({ queryKey: ['credits'], queryFn: loadCredits, staleTime: Infinity });
  const [showsLibraries, setShowsLibraries] = useState(false);
  const listsLibraries = useDeferredValue(showsLibraries);
  const [opened, setOpened] = useState<Credit | null>(null);
  if (!credits.data) return <Unloaded subject="the licenses" queries={[credits]} />;

  const { assets, libraries } = credits.data;
  return (
    <Card title="Licenses" flush>
      {(listsLibraries ? [...assets, ...libraries] : assets).map((credit, index) => (
        <Row
          key={index}
          title={credit.names.join(', ')}
          subtitle={credit.license}
          onPress={() => setOpened(credit)}
        />
      ))}
      {!showsLibraries && (
        <Row
          title="Open-source libraries"
          subtitle="Show them all"
          onPress={() => setShowsLibraries(true)}
        />
      )}
      {opened && (
        <Sheet title={opened.license} onClose={() => setOpened(null)}>
          <Text variant="titleMedium">{opened.names.join(', ')}</Text>
          {opened.text.split('\n\n').map((paragraph, index) => (
            <Text key={index} variant="bodyMedium">
              {paragraph}
            </Text>
          ))}
          <Button kind="secondary" label="Done" onPress={() => setOpened(null)} />
        </Sheet>
      )}
    </Card>
  );
}
