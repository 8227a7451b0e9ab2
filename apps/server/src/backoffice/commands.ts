import type { Command } from 'commander';
import { registerBalanceAdjustments } from './commands/balanceAdjustment';
import { registerCancelBooking } from './commands/cancelBooking';
import { registerCheckIntegrity } from './commands/checkIntegrity';
import { registerExportBookings } from './commands/exportBookings';
import { registerGrantGameMaster, registerRevokeGameMaster } from './commands/gameMaster';
import { registerHideReview } from './commands/hideReview';
import { registerImportCatalog } from './commands/importCatalog';
import { registerCloseSlots, registerOpenSlots } from './commands/slotClosure';
import type { RunWithContext } from './context';

export const COMMAND_REGISTRATIONS: ((program: Command, runWithContext: RunWithContext) => void)[] =
  [
    registerImportCatalog,
    registerGrantGameMaster,
    registerRevokeGameMaster,
    registerCloseSlots,
    registerOpenSlots,
    registerHideReview,
    registerBalanceAdjustments,
    registerCancelBooking,
    registerExportBookings,
    registerCheckIntegrity,
  ];
