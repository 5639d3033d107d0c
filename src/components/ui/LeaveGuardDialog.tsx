import type { ReactNode } from 'react';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { DiscardChangesDialog } from './DiscardChangesDialog';

interface LeaveGuardDialogProps {
  leaveGuard: LeaveGuard;
}

export function LeaveGuardDialog({ leaveGuard }: LeaveGuardDialogProps): ReactNode {
  const { isConfirming, confirmLeave, cancelLeave } = leaveGuard;
  return isConfirming && <DiscardChangesDialog onDiscard={confirmLeave} onCancel={cancelLeave} />;
}
