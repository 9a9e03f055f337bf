import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

export function SettingsCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <AppText variant="label" tone="secondary">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
