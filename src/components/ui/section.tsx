import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Text role="heading" variant="sectionLabel" color="mutedText">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
