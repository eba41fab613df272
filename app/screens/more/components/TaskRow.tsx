import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LinkRow } from '@/components/LinkRow';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface TaskRowProps extends ComponentProps<typeof LinkRow> {
  /** While set, it replaces `description`, beside a spinner. */
  progressText: string | null;
}

export function TaskRow({
  progressText,
  ...rowProps
}: TaskRowProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(progressText);
  if (!progressText) return <LinkRow {...rowProps} />;
  return (
    <LinkRow
      {...rowProps}
      description={progressText}
      trailing={<ActivityIndicator color={colors.primary} aria-hidden />}
    />
  );
}
