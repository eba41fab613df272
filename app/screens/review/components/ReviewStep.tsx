import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import { RowContent } from '@/components/RowContent';
import type { RowContentProps } from '@/components/RowContent';
import { Touchable } from '@/components/Touchable';

interface ReviewStepProps extends RowContentProps, PropsWithChildren {
  isDone: boolean;
  onToggle: () => void;
}

/** `children` are the step's details; they are hidden once it is done. */
export function ReviewStep({
  isDone,
  onToggle,
  children,
  ...content
}: ReviewStepProps): ReactElement {
  return (
    <Card>
      <Touchable role="checkbox" aria-checked={isDone} onPress={onToggle}>
        <RowContent {...content} trailing={<CheckMark isChecked={isDone} />} />
      </Touchable>
      {!isDone && children}
    </Card>
  );
}
